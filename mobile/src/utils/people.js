import { plainName } from '@event-sales/core/people';
import { formatDateTime } from '@event-sales/core/time';

export const nameOf = (person) => person.displayName ?? 'Former member';

/** What tells two people of one name apart. A promoter is not given every seller's email. */
export const markOf = ({ email, joinedAt }, zone) =>
  email ?? (joinedAt && `Joined ${formatDateTime(joinedAt, zone)}`);

/** From this many people on, a list offers a search. */
export const SEARCH_FROM = 9;

export const peopleMatching = (people, search) => {
  const wanted = plainName(search);
  const wordsOf = (person) => plainName(`${nameOf(person)} ${person.email ?? ''}`);
  return wanted ? people.filter((person) => wordsOf(person).includes(wanted)) : people;
};
