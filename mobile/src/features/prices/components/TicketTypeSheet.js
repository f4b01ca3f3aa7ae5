import { formatDecimal, parsePrice } from '@event-sales/core/money';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useChangedFields } from '../../../api/useChangedFields';
import { useCreateOnce } from '../../../api/useCreateOnce';
import {
  Row,
  Sheet,
  SubmitButton,
  TextField,
  toast,
  Toggle,
  useSubmitForm,
} from '../../../components';
import { useSaveTicketTypeMutation } from '../pricesApi';
import { ticketTypeSchema } from '../schemas';

const BLANK = { name: '', priceCents: '', capacity: '', active: true };

const toFields = ({ name, priceCents, capacity, active }, event) => ({
  name,
  priceCents: formatDecimal(priceCents, event),
  capacity: String(capacity ?? ''),
  active,
});

/** Edits `type`, or adds a ticket type when there is none. */
const TicketTypeSheet = ({ event, type, ...sheet }) => {
  const [save] = useSaveTicketTypeMutation();
  const createOnce = useCreateOnce(save);
  const changedFields = useChangedFields();
  const stored = useRef(type);
  const form = useSubmitForm({
    schema: ticketTypeSchema(event),
    defaultValues: type ? toFields(type, event) : BLANK,
    onSubmit: async ({ priceCents: typed, ...fields }) => {
      const eventId = event.id;
      const wanted = { ...fields, priceCents: parsePrice(typed, event).cents };
      stored.current ??= await createOnce({ eventId, ...wanted });
      // An untouched price is left out: a scheduled one may have taken over since the sheet opened.
      const changes = changedFields(stored.current, wanted);
      if (changes) await save({ eventId, id: stored.current.id, ...changes }).unwrap();
      sheet.onClose();
      toast('Ticket type saved');
    },
  });
  const { field: active } = useController({ control: form.control, name: 'active' });

  return (
    <Sheet title={type ? 'Edit ticket type' : 'New ticket type'} dirty={form.dirty} {...sheet}>
      <TextField form={form} name="name" label="Name" kind="name" next="priceCents" />
      <TextField
        form={form}
        name="priceCents"
        label={`Price (${event.currency})`}
        kind="price"
        next="capacity"
        hint={type && 'Earlier sales keep their price'}
      />
      <TextField
        last
        form={form}
        name="capacity"
        label="Capacity"
        kind="count"
        hint="Leave empty to be limited only by the event's capacity"
      />
      <Row
        title="Active"
        subtitle="Only active types can be sold or generated"
        right={<Toggle label="Active" value={active.value} onChange={active.onChange} />}
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
};

export default TicketTypeSheet;
