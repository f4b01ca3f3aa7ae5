import { t, worded } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { formatMoney, formatTyped, parseAmount } from '@event-sales/core/money';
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
import WhichNamesake from './WhichNamesake';

const DIRECTIONS = [
  worded({ value: 1, label: () => t('Hands in') }),
  worded({ value: -1, label: () => t('Is paid') }),
];

const valuesFor = ({ balanceCents }, money) => ({
  direction: balanceCents < 0 ? -1 : 1,
  amountCents: balanceCents ? formatTyped(Math.abs(balanceCents), money) : '',
  note: '',
});

const describeRest = (cents, money) => {
  if (cents === 0) return t('This settles the balance.');
  const amount = formatMoney(Math.abs(cents), money);
  return cents > 0
    ? t('They will then owe {amount}.', { amount })
    : t('They will then be owed {amount}.', { amount });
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
      <WhichNamesake event={event} balance={balance} />
      <Text variant="figure" tone={tone}>
        {sentence}
      </Text>
      {overtaken ? (
        <>
          <Notice tone="warning">
            {t('A payment has just been recorded for this person. The balance above includes it.')}
          </Notice>
          <Button label={t('Done')} onPress={sheet.onClose} />
          <Button kind="quiet" label={t('Record another payment')} onPress={startAgain} />
        </>
      ) : (
        <>
          <Segment
            label={t('Direction')}
            options={DIRECTIONS}
            value={direction.value}
            onChange={direction.onChange}
          />
          <TextField
            last
            selectTextOnFocus
            form={form}
            name="amountCents"
            label={t('Amount ({currency})', { currency: event.currency })}
            kind="price"
            hint={cents && describeRest(balance.balanceCents - direction.value * cents, event)}
          />
          <TextField
            last
            form={form}
            name="note"
            label={t('Note')}
            hint={t('Optional. They see it too.')}
          />
          <SubmitButton form={form} label={t('Record payment')} />
        </>
      )}
    </Sheet>
  );
};

export default PaymentSheet;
