import { limits } from '@event-sales/core/limits';
import { formatDecimal, formatMoney, parseAmount } from '@event-sales/core/money';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { object } from 'yup';

import {
  Button,
  Notice,
  Segment,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSubmitForm,
} from '../../../components';
import { nameOf } from '../../../utils/people';
import { optionalText, readableBy } from '../../../utils/rules';
import { useRecordPayment } from '../settlementApi';
import { describeBalance, describeNewPayment } from '../wording';

const DIRECTIONS = [
  { value: 1, label: 'Hands in' },
  { value: -1, label: 'Is paid' },
];

const valuesFor = ({ balanceCents }, money) => ({
  direction: balanceCents < 0 ? -1 : 1,
  amountCents: balanceCents ? formatDecimal(Math.abs(balanceCents), money) : '',
  note: '',
});

const describeRest = (cents, money) => {
  if (cents === 0) return 'This settles the balance.';
  const amount = formatMoney(Math.abs(cents), money);
  return cents > 0 ? `They will then owe ${amount}.` : `They will then be owed ${amount}.`;
};

/** `balance` is live. The form keeps to the payments that it was filled in from. */
const PaymentSheet = ({ event, balance, ...sheet }) => {
  const recordPayment = useRecordPayment();
  const [expectedPaidCents, setExpectedPaidCents] = useState(balance.paidCents);
  const form = useSubmitForm({
    schema: object({
      amountCents: readableBy((text) => parseAmount(text, event)),
      note: optionalText(limits.noteLength),
    }),
    defaultValues: valuesFor(balance, event),
    onSubmit: async ({ direction, note, ...typed }) => {
      const amountCents = direction * parseAmount(typed.amountCents, event).cents;
      const payment = { membershipId: balance.membershipId, amountCents, note, expectedPaidCents };
      const description = describeNewPayment(balance, amountCents, event);
      await recordPayment({ eventId: event.id, payment, description });
      sheet.onClose();
      toast(description);
    },
  });
  const { field: direction } = useController({ control: form.control, name: 'direction' });
  const { cents } = parseAmount(useWatch({ control: form.control, name: 'amountCents' }), event);
  const { tone, sentence } = describeBalance(balance, event);

  const overtaken = sheet.visible && !form.busy && balance.paidCents !== expectedPaidCents;
  const startAgain = () => {
    form.reset(valuesFor(balance, event));
    form.clearMessage();
    setExpectedPaidCents(balance.paidCents);
  };

  return (
    <Sheet title={nameOf(balance)} dirty={form.dirty && !overtaken} {...sheet}>
      <Text variant="figure" tone={tone}>
        {sentence}
      </Text>
      {overtaken ? (
        <>
          <Notice tone="warning">
            A payment has just been recorded for this person. The balance above includes it.
          </Notice>
          <Button label="Done" onPress={sheet.onClose} />
          <Button kind="quiet" label="Record another payment" onPress={startAgain} />
        </>
      ) : (
        <>
          <Segment
            label="Direction"
            options={DIRECTIONS}
            value={direction.value}
            onChange={direction.onChange}
          />
          <TextField
            last
            selectTextOnFocus
            form={form}
            name="amountCents"
            label={`Amount (${event.currency})`}
            kind="price"
            hint={cents && describeRest(balance.balanceCents - direction.value * cents, event)}
          />
          <TextField last form={form} name="note" label="Note" hint="Optional. They see it too." />
          <SubmitButton form={form} label="Record payment" />
        </>
      )}
    </Sheet>
  );
};

export default PaymentSheet;
