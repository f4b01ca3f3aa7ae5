import { t } from '@event-sales/core/language';
import { object, string } from 'yup';
import { DateTimeField, Sheet, SubmitButton, useSubmitForm } from '../../../components';

const dateRule = string().matches(/^2\d{3}-/, () => t('Enter a date from the year 2000 on'));
const schema = object({
  from: dateRule,
  to: dateRule.test({
    message: () => t('The last day cannot be before the first'),
    test: (to, { parent }) => to >= parent.from,
  }),
});

const DatesSheet = ({ dates, onChange, ...sheet }) => {
  const form = useSubmitForm({
    schema,
    defaultValues: dates,
    onSubmit: (chosen) => {
      onChange(chosen);
      sheet.onClose();
    },
  });
  return (
    <Sheet title={t('Dates')} {...sheet}>
      <DateTimeField dateOnly form={form} name="from" label={t('First day')} />
      <DateTimeField dateOnly form={form} name="to" label={t('Last day')} />
      <SubmitButton form={form} label={t('Show')} />
    </Sheet>
  );
};

export default DatesSheet;
