import { t } from '@event-sales/core/language';
import { formatTyped, parseAmount } from '@event-sales/core/money';
import { useState } from 'react';
import { object } from 'yup';

import {
  OnlineButton,
  Segment,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSubmitForm,
} from '../../../components';
import { MEASURES } from '../../../utils/measures';
import { countRule, readableBy } from '../../../utils/rules';
import { useSetTargetMutation } from '../dashboardApi';

const rulesOf = (event) => ({
  sold: countRule({ min: 1, max: event.capacity }).required(t('Enter a number of tickets')),
  revenueCents: readableBy((text) => parseAmount(text, event)),
});

const fieldsOf = ({ target, ...event }) => ({
  sold: target?.measure === 'sold' ? String(target.amount) : '',
  revenueCents: target?.measure === 'revenueCents' ? formatTyped(target.amount, event) : '',
});

const TargetSheet = ({ event, ...sheet }) => {
  const [setTarget] = useSetTargetMutation();
  const [measure, setMeasure] = useState(event.target?.measure ?? 'sold');
  const save = async (target) => {
    await setTarget({ eventId: event.id, target }).unwrap();
    sheet.onClose();
    toast(target ? t('Target saved') : t('Target removed'));
  };
  const form = useSubmitForm({
    schema: object({ [measure]: rulesOf(event)[measure] }),
    defaultValues: fieldsOf(event),
    onSubmit: ({ sold, revenueCents }) =>
      save({ measure, amount: measure === 'sold' ? sold : parseAmount(revenueCents, event).cents }),
  });

  return (
    <Sheet title={t('Target')} dirty={form.dirty} {...sheet}>
      <Text variant="detail" tone="muted">
        {t('A goal for this event, such as breaking even. Sellers do not see it.')}
      </Text>
      <Segment label={t('Target in')} options={MEASURES} value={measure} onChange={setMeasure} />
      <TextField
        last
        key={measure}
        form={form}
        name={measure}
        label={
          measure === 'sold'
            ? t('Tickets to sell')
            : t('Revenue to reach ({currency})', { currency: event.currency })
        }
        kind={measure === 'sold' ? 'count' : 'price'}
      />
      <SubmitButton form={form} label={t('Save')} />
      {!!event.target && (
        <OnlineButton kind="quiet" label={t('Remove target')} run={() => save(null)} />
      )}
    </Sheet>
  );
};

export default TargetSheet;
