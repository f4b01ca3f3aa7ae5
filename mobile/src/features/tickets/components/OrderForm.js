import { availability, quotaLeft } from '@event-sales/core/availability';
import { limits } from '@event-sales/core/limits';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { useController, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import {
  ChoiceField,
  Notice,
  Row,
  salesAreOver,
  Segment,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { countRule, emailRule, requiredText } from '../../../utils/rules';
import { useGenerateTickets } from '../ticketsApi';

const KINDS = [
  { value: 'ticket', label: 'Ticket' },
  { value: 'invitation', label: 'Invitation' },
];

const quantityRule = countRule({ min: 1, max: limits.generatedAtOnce }).required(
  'Enter a quantity',
);

const schema = object({
  kind: string(),
  ticketTypeId: string().required('Choose a ticket type'),
  quantity: quantityRule,
  holderName: requiredText("Enter the holder's name"),
  holderEmail: emailRule(),
});

const quantityHint = (event) => {
  const left = quotaLeft(event);
  return [
    `1 to ${limits.generatedAtOnce}`,
    availability(event).label,
    left !== null && `${formatCount(left)} of your ${formatCount(event.quota)} left`,
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Why not even one ticket can be made, in the order that the server checks. */
const obstacleOf = (event) => {
  if (event.status !== 'on_sale')
    return 'Tickets can be generated only while the event is on sale.';
  if (quotaLeft(event) === 0) {
    return `Quota reached (${formatCount(event.quotaUsed)} of ${formatCount(event.quota)})`;
  }
  return availability(event).left === 0 ? 'Not enough capacity' : null;
};

const OrderForm = ({ event, types, forGuest, onMade }) => {
  const generate = useGenerateTickets();
  const onOffer = types.filter(({ active }) => active);
  const typeOf = (id) => types.find((type) => type.id === id);
  const form = useSubmitForm({
    schema,
    defaultValues: {
      kind: forGuest ? 'invitation' : 'ticket',
      ticketTypeId: onOffer.length === 1 ? onOffer[0].id : '',
      quantity: '1',
      holderName: '',
      holderEmail: '',
    },
    onSubmit: async (order) => {
      const { name, priceCents } = typeOf(order.ticketTypeId);
      const invited = order.kind === 'invitation';
      const { tickets } = await generate({
        eventId: event.id,
        order,
        typeName: name,
        expectedPriceCents: invited ? undefined : priceCents,
      });
      onMade({
        codes: tickets.map(({ code }) => code),
        channel: invited ? 'guest' : 'generated',
        ticketTypeName: name,
        holderName: order.holderName,
      });
    },
  });
  useLeaveGuard(form.dirty);

  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const [typeId, typedQuantity] = useWatch({ control, name: ['ticketTypeId', 'quantity'] });
  const priceOf = (type) => (kind.value === 'invitation' ? 0 : type.priceCents);
  // A try whose reply was lost may itself have taken the last seats, and can still be repeated.
  const obstacle = form.message ? null : obstacleOf(event);
  const chosen = typeOf(typeId);
  const quantity = quantityRule.isValidSync(typedQuantity) && quantityRule.cast(typedQuantity);

  return (
    <>
      <Segment label="Kind" options={KINDS} value={kind.value} onChange={kind.onChange} />
      <ChoiceField
        form={form}
        name="ticketTypeId"
        label="Ticket type"
        options={onOffer.map((type) => ({
          value: type.id,
          label: type.name,
          detail: formatMoney(priceOf(type), event),
        }))}
      />
      <TextField
        form={form}
        name="quantity"
        label="Quantity"
        kind="count"
        next="holderName"
        hint={salesAreOver(event) ? undefined : quantityHint(event)}
      />
      <TextField form={form} name="holderName" label="Holder name" kind="name" next="holderEmail" />
      <TextField form={form} name="holderEmail" label="Holder email" kind="email" />
      {chosen && quantity && (
        <Row
          title="Total"
          subtitle={`${quantity} × ${formatMoney(priceOf(chosen), event)}`}
          right={
            <Text variant="figure" tone="accent">
              {formatMoney(quantity * priceOf(chosen), event)}
            </Text>
          }
        />
      )}
      {obstacle && <Notice tone="warning">{obstacle}</Notice>}
      <SubmitButton form={form} label="Generate" disabled={!!obstacle} />
    </>
  );
};

export default OrderForm;
