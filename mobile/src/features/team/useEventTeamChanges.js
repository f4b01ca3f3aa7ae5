import { t } from '@event-sales/core/language';

import { attempt, confirm } from '../../components';
import { nameOf } from '../../utils/people';
import { useChangeEventTeamMutation } from './teamApi';

export const askToRemove = (person, event) =>
  confirm({
    title: t('Remove {name} from {eventName}?', { name: nameOf(person), eventName: event.name }),
    message: t('They stop seeing the event at once. Their sales, tickets and balance remain.'),
    action: t('Remove'),
    danger: true,
  });

/** `change(people, fields)` gives each of them the same fields. `toggle(person)` ticks or unticks. */
export const useEventTeamChanges = (event) => {
  const [changeTeam] = useChangeEventTeamMutation();
  const change = (people, fields) =>
    changeTeam({
      eventId: event.id,
      changes: people.map(({ id }) => ({ membershipId: id, ...fields })),
    }).unwrap();

  const toggle = async (person) => {
    const losesSomething = person.assigned && (person.quota !== null || person.generated > 0);
    if (losesSomething && !(await askToRemove(person, event))) return;
    await attempt(change([person], { assigned: !person.assigned }));
  };
  return { change, toggle };
};
