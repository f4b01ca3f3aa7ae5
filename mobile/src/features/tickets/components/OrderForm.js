import { salesAreOver } from '@event-sales/core/availability';
import { t, worded } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { formatMoney } from '@event-sales/core/money';
import { useController, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import {
  ChoiceField,
  Notice,
  Row,
  Segment,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { joined } from '../../../utils/lists';
import { countRule, emailRule, requiredText } from '../../../utils/rules';
import { describeAllowance, obstacleOf, typesOnOffer } from '../allowance';
import { useGenerateTickets } from '../ticketsApi';

const KINDS = [
  worded({ value: 'ticket', label: () => t('Ticket') }),
  worded({ value: 'invitation', label: () => t('Invitation') }),
];

const quantityRule = countRule({ min: 1, max: limits.generatedAtOnce }).required(() =>
  t('Enter a quantity'),
);

const schema = object({
  kind: string(),
  ticketTypeId: string().required(() => t('Choose a ticket type')),
  quantity: quantityRule,
  holderName: requiredText(() => t("Enter the holder's name")),
  holderEmail: emailRule()
    .optional()
    .transform((email) => email || undefined),
});

/** `forLists` shows while the kind is Invitation. */
const OrderForm = ({ event, types, forGuest, forLists, onMade }) => {
  const generate = useGenerateTickets();
  const onOffer = typesOnOffer(event, types);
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
      const { orderId, tickets } = await generate({
        eventId: event.id,
        order,
        typeName: name,
        expectedPriceCents: invited ? undefined : priceCents,
      });
      onMade({
        id: orderId,
        tickets: tickets.map((ticket) => ({ ...ticket, status: 'valid' })),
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
  const wanted = { typeId, invitation: kind.value === 'invitation' };
  // A try whose reply was lost may itself have taken the last seats, and can still be repeated.
  const obstacle = form.message ? null : obstacleOf(event, wanted);
  const chosen = typeOf(typeId);
  const quantity = quantityRule.isValidSync(typedQuantity) && quantityRule.cast(typedQuantity);

  return (
    <>
      <Segment label={t('Kind')} options={KINDS} value={kind.value} onChange={kind.onChange} />
      {wanted.invitation && forLists}
      <ChoiceField
        form={form}
        name="ticketTypeId"
        label={t('Ticket type')}
        options={onOffer.map((type) => ({
          value: type.id,
          label: type.name,
          detail: formatMoney(priceOf(type), event),
        }))}
      />
      <TextField
        form={form}
        name="quantity"
        label={t('Quantity')}
        kind="count"
        next="holderName"
        hint={
          salesAreOver(event)
            ? undefined
            : joined(
                t('1 to {most, number}', { most: limits.generatedAtOnce }),
                describeAllowance(event, wanted),
              )
        }
      />
      <TextField
        form={form}
        name="holderName"
        label={t('Holder name')}
        kind="name"
        next="holderEmail"
      />
      <TextField
        form={form}
        name="holderEmail"
        label={t('Holder email')}
        kind="email"
        hint={t('Optional')}
      />
      {chosen && quantity && (
        <Row
          title={t('Total')}
          subtitle={`${quantity} × ${formatMoney(priceOf(chosen), event)}`}
          right={
            <Text variant="figure" tone="accent">
              {formatMoney(quantity * priceOf(chosen), event)}
            </Text>
          }
        />
      )}
      {obstacle && <Notice tone="warning">{obstacle}</Notice>}
      <SubmitButton form={form} label={t('Generate')} disabled={!!obstacle} />
    </>
  );
};

export default OrderForm;
