import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';

import { OnlineButton, Pill, Row, RowGroup } from '../../../components';
import { nameOf } from '../../../utils/people';
import { useRecordPayment } from '../settlementApi';
import { describePayment, describeRecord, describeTerms } from '../wording';

const lookOf = (payment, money) => {
  const { amountCents, correctsPaymentId } = payment;
  if (correctsPaymentId) {
    return {
      icon: 'undo',
      tone: 'muted',
      title: t('Correction: {amount}', { amount: formatMoney(amountCents, money) }),
    };
  }
  const title = describePayment(payment, money);
  return amountCents > 0
    ? { icon: 'arrow-bottom-left', tone: 'warning', title }
    : { icon: 'arrow-top-right', tone: 'link', title };
};

const UndoButton = ({ event, balance, payment }) => {
  const recordPayment = useRecordPayment();
  const amount = formatMoney(Math.abs(payment.amountCents), event);
  const opposite = {
    membershipId: balance.membershipId,
    amountCents: -payment.amountCents,
    correctsPaymentId: payment.id,
  };
  const description = t('Undo the payment of {amount} for {name}', {
    amount,
    name: nameOf(balance),
  });
  return (
    <OnlineButton
      compact
      kind="quiet"
      label={t('Undo')}
      aria-label={t('Undo the payment of {amount}', { amount })}
      question={{
        title: t('Undo the payment of {amount}?', { amount }),
        message: t('Its opposite is recorded, which cancels it out. Both stay in the list.'),
        action: t('Record the opposite'),
      }}
      run={() => recordPayment({ eventId: event.id, payment: opposite, description })}
      done={t('Payment undone')}
    />
  );
};

const describeChange = (change, event) => {
  const record = describeRecord(change, event);
  if (change.percent === null) return { title: t('Personal terms removed'), subtitle: record };
  return {
    title: change.own ? t('Personal terms set') : t("The event's terms set"),
    subtitle: `${describeTerms(change, event)}\n${record}`,
  };
};

/** Each payment and each change of terms, with who recorded it. */
const History = ({ event, balance, history: { payments, termChanges }, mayPay }) => {
  const endOf = (payment) => {
    if (payments.some(({ correctsPaymentId }) => correctsPaymentId === payment.id)) {
      return <Pill label={t('Undone')} tone="muted" />;
    }
    return mayPay && !payment.correctsPaymentId && <UndoButton {...{ event, balance, payment }} />;
  };
  return (
    <>
      {payments.length > 0 && (
        <RowGroup title={t('Payments')}>
          {payments.map((payment) => (
            <Row
              key={payment.id}
              {...lookOf(payment, event)}
              subtitle={[payment.note, describeRecord(payment, event)].filter(Boolean).join('\n')}
              right={endOf(payment)}
            />
          ))}
        </RowGroup>
      )}
      {termChanges.length > 0 && (
        <RowGroup title={t('Changes to the terms')}>
          {termChanges.map((change, place) => (
            <Row
              key={termChanges.length - place}
              icon="history"
              tone="muted"
              {...describeChange(change, event)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default History;
