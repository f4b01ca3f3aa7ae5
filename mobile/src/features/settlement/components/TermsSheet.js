import { t } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTyped, parsePrice } from '@event-sales/core/money';
import { commissionOf, parsePercent } from '@event-sales/core/settlement';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import {
  Notice,
  OnlineButton,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useEditSaver,
  useSubmitForm,
} from '../../../components';
import { nameOf } from '../../../utils/people';
import { readableBy } from '../../../utils/rules';
import { useReadTermsMutation, useSetTermsMutation } from '../settlementApi';

const Recalculation = ({ balances, terms, money }) => {
  const total = (amountOf) => balances.reduce((sum, balance) => sum + amountOf(balance), 0);
  const before = total(({ commissionCents }) => commissionCents);
  const after = total((balance) => commissionOf({ ...balance, ...terms }));
  if (Number.isNaN(after) || after === before) return null;
  return (
    <Notice icon="calculator">
      {t('Commission on the sales so far changes from {before} to {after}.', {
        before: formatMoney(before, money),
        after: formatMoney(after, money),
      })}
    </Notice>
  );
};

/** Edits the event's terms or, given a `balance`, that person's own. */
const TermsSheet = ({ event, balance, ...sheet }) => {
  const [setTerms] = useSetTermsMutation();
  const [readTerms] = useReadTermsMutation();
  const [opened] = useState(balance ?? event.terms);
  const whose = { eventId: event.id, membershipId: balance?.membershipId };
  const toFields = ({ percent, perTicketCents }) => ({
    percent: percent ? formatCount(percent) : '',
    perTicketCents: perTicketCents ? formatTyped(perTicketCents, event) : '',
  });
  const readPerTicket = (text) => parsePrice(text.trim() || '0', event);
  const termsIn = (values) => ({
    percent: parsePercent(values.percent).percent,
    perTicketCents: readPerTicket(values.perTicketCents).cents,
  });
  const store = (terms) => setTerms({ ...whose, terms }).unwrap();
  const reread = () => readTerms(whose).unwrap();
  // Terms are stored as a pair, so the half that was left alone is sent as it is now.
  const send = async ({ expected, ...changes }) => {
    const held = await reread();
    await store({ ...held, ...changes, expected: { ...held, ...expected } });
  };
  const saveEdit = useEditSaver({ send, reread, toFields });
  const closeAfter = async (saving) => {
    await saving;
    sheet.onClose();
    toast(t('Terms saved'));
  };
  const form = useSubmitForm({
    schema: object({
      percent: readableBy(parsePercent),
      perTicketCents: readableBy(readPerTicket),
    }),
    defaultValues: toFields(opened),
    onSubmit: (values) => {
      const terms = termsIn(values);
      const areTheirFirst = balance && balance.terms !== 'own';
      return closeAfter(areTheirFirst ? store(terms) : saveEdit(form, opened, terms));
    },
  });
  const typed = termsIn(useWatch({ control: form.control }));
  const affected = balance
    ? [{ ...balance, terms: 'own' }]
    : event.items.filter(({ terms }) => terms === 'event');

  return (
    <Sheet
      title={balance ? t('Terms for {name}', { name: nameOf(balance) }) : t('Commission')}
      dirty={form.dirty}
      {...sheet}
    >
      <Text variant="detail" tone="muted">
        {balance
          ? t(
              "They earn this on their Link and Generated sales for this event, in place of the event's terms.",
            )
          : t(
              'Sellers earn this on their Link and Generated sales, unless they have terms of their own. Guests earn nothing.',
            )}
      </Text>
      <TextField
        form={form}
        name="percent"
        label={t('Share of revenue (%)')}
        kind="price"
        placeholder="0"
        next="perTicketCents"
      />
      <TextField
        last
        form={form}
        name="perTicketCents"
        label={t('Per ticket ({currency})', { currency: event.currency })}
        kind="price"
        placeholder="0"
      />
      <Recalculation balances={affected} terms={typed} money={event} />
      <SubmitButton form={form} label={t('Save')} />
      {balance?.terms === 'own' && (
        <OnlineButton
          kind="quiet"
          label={t('Remove their own terms')}
          run={() => closeAfter(store(null))}
        />
      )}
    </Sheet>
  );
};

export default TermsSheet;
