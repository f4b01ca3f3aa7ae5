import { t, worded } from '@event-sales/core/language';
import { formatMoney, formatTyped, parsePrice } from '@event-sales/core/money';
import { useRef } from 'react';
import {
  confirm,
  Sheet,
  SubmitButton,
  SwitchField,
  TextField,
  toast,
  useEditSaver,
  useSubmitForm,
} from '../../../components';
import { useAddTicketType, useLazyTicketTypesQuery, useSaveTicketTypeMutation } from '../pricesApi';
import { ticketTypeSchema } from '../schemas';

const BLANK = { name: '', priceCents: '', capacity: '', active: true, forSellers: true };

const STOPS_SALES = worded({
  title: () => t('Stop all sales?'),
  message: () =>
    t(
      'This is the only active ticket type. Nothing can be sold or generated until one is active again.',
    ),
  action: () => t('Save and stop sales'),
  cancel: () => t('Keep editing'),
  danger: true,
});

const toFields = ({ name, priceCents, capacity, active, forSellers = true }, event) => ({
  name,
  priceCents: formatTyped(priceCents, event),
  capacity: String(capacity ?? ''),
  active,
  forSellers,
});

/** Edits `type` as it was when the sheet opened, or adds a ticket type when there is none. */
const TicketTypeSheet = ({ event, type, isLastOnSale, ...sheet }) => {
  const eventId = event.id;
  const [save] = useSaveTicketTypeMutation();
  const [fetchTypes] = useLazyTicketTypesQuery();
  const add = useAddTicketType();
  const stored = useRef(type);
  const saveEdit = useEditSaver({
    send: (edit) => save({ eventId, id: stored.current.id, ...edit }).unwrap(),
    reread: async () => {
      const { items } = await fetchTypes(eventId).unwrap();
      return items.find(({ id }) => id === stored.current.id) ?? stored.current;
    },
    toFields: (latest) => toFields(latest, event),
    describe: { priceCents: ({ priceCents }) => formatMoney(priceCents, event) },
    isNew: !type,
  });
  const form = useSubmitForm({
    schema: ticketTypeSchema(event),
    defaultValues: type ? toFields(type, event) : BLANK,
    onSubmit: async ({ priceCents: typed, ...fields }) => {
      if (isLastOnSale && !fields.active && !(await confirm(STOPS_SALES))) return;
      const wanted = { ...fields, priceCents: parsePrice(typed, event).cents };
      stored.current ??= await add({ eventId, ...wanted });
      await saveEdit(form, stored.current, wanted);
      sheet.onClose();
      toast(t('Ticket type saved'));
    },
  });

  return (
    <Sheet
      title={type ? t('Edit ticket type') : t('New ticket type')}
      dirty={form.dirty}
      {...sheet}
    >
      <TextField form={form} name="name" label={t('Name')} kind="name" next="priceCents" />
      <TextField
        form={form}
        name="priceCents"
        label={t('Price ({currency})', { currency: event.currency })}
        kind="price"
        next="capacity"
        hint={type && t('Earlier sales keep their price')}
      />
      <TextField
        last
        form={form}
        name="capacity"
        label={t('Capacity')}
        kind="count"
        hint={t("Leave empty to be limited only by the event's capacity")}
      />
      <SwitchField
        form={form}
        name="active"
        label={t('Active')}
        hint={t('Only active types can be sold or generated')}
      />
      <SwitchField
        form={form}
        name="forSellers"
        label={t('Open to sellers')}
        hint={t('If off, sellers cannot generate it or give it to guests')}
      />
      <SubmitButton form={form} label={t('Save')} />
    </Sheet>
  );
};

export default TicketTypeSheet;
