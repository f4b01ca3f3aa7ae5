import { formatDateTime } from '@event-sales/core/time';
import { PickerSheet, QueryView, Sheet } from '../../../components';
import { useAssignableEventsQuery } from '../teamApi';

/** Offers the organization's upcoming events, less those `taken`. `onChoose` gets the event. */
const EventPicker = ({ organizationId, taken, onChoose, ...sheet }) => {
  const query = useAssignableEventsQuery(organizationId);
  const title = 'Choose an event';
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
      options={events.map(({ id, name, startsAt, timezone }) => ({
        value: id,
        label: name,
        detail: formatDateTime(startsAt, timezone),
      }))}
      onChange={(chosen) => onChoose(events.find(({ id }) => id === chosen))}
      {...sheet}
    />
  );
};

export default EventPicker;
