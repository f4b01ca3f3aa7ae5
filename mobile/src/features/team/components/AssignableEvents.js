import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { eventState, PickerSheet, QueryView, Sheet } from '../../../components';
import { joined } from '../../../utils/lists';
import { useAssignableEventsQuery } from '../teamApi';

/** Offers the organization's upcoming events, less those `taken`. `onChoose` gets the event. */
const AssignableEvents = ({ organizationId, taken, onChoose, ...sheet }) => {
  const query = useAssignableEventsQuery(organizationId);
  const title = t('Choose an event');
  if (!query.currentData) {
    return (
      <Sheet title={title} {...sheet}>
        <QueryView query={query} skeleton={[56, 56]} />
      </Sheet>
    );
  }
  const events = query.currentData.items.filter(({ id }) => !taken.includes(id));
  return (
    <PickerSheet
      title={title}
      options={events.map((event) => ({
        value: event.id,
        label: event.name,
        detail: joined(formatDateTime(event.startsAt, event.timezone), eventState(event)?.label),
      }))}
      onChange={(chosen) => onChoose(events.find(({ id }) => id === chosen))}
      {...sheet}
    />
  );
};

export default AssignableEvents;
