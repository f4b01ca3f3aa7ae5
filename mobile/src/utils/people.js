import { t } from '@event-sales/core/language';
import { plainName } from '@event-sales/core/people';
import { formatDateTime } from '@event-sales/core/time';

/** The server gives a deleted account's name as null, or in figures as these English words. */
export const shownName = (name) =>
  name == null || name === 'Former member' ? t('Former member') : name;

export const nameOf = (person) => shownName(person.displayName);

/** What tells two people of one name apart. A promoter is not given every seller's email. */
export const markOf = ({ email, joinedAt }, zone) =>
  email ?? (joinedAt && t('Joined {date}', { date: formatDateTime(joinedAt, zone) }));

/** From this many people on, a list offers a search. */
export const SEARCH_FROM = 9;

export const peopleMatching = (people, search) => {
  const wanted = plainName(search);
  const wordsOf = (person) => plainName(`${nameOf(person)} ${person.email ?? ''}`);
  return wanted ? people.filter((person) => wordsOf(person).includes(wanted)) : people;
};
