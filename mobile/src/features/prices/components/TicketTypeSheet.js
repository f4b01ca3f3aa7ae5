import { formatDecimal, parsePrice } from '@event-sales/core/money';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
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
  const added = useRef(null);
  const form = useSubmitForm({
    schema: ticketTypeSchema(event),
    defaultValues: type ? toFields(type, event) : BLANK,
    onSubmit: async ({ priceCents: typed, ...fields }) => {
      const { cents } = parsePrice(typed, event);
      // An untouched price is left out: a scheduled one may have taken over since the sheet opened.
      const price = cents === type?.priceCents ? {} : { priceCents: cents };
      const wanted = { eventId: event.id, ...fields, ...price };
      const { id, ...stored } = type ?? (added.current ??= await createOnce(wanted));
      if (!shallowEqual(stored, wanted)) await save({ id, ...wanted }).unwrap();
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
