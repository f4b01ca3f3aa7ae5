import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';

/** The server gives a deleted account's name as null, or in figures as these English words. */
export const shownName = (name) =>
  name == null || name === 'Former member' ? t('Former member') : name;

export const nameOf = (person) => shownName(person.displayName);

/** What tells two people of one name apart. A promoter is not given every seller's email. */
export const markOf = ({ email, joinedAt }, zone) =>
  email ?? (joinedAt && t('Joined {date}', { date: formatDateTime(joinedAt, zone) }));
