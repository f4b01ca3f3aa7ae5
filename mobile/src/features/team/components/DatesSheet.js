import { object, string } from 'yup';
import { DateTimeField, Sheet, SubmitButton, useSubmitForm } from '../../../components';

const dateRule = string().matches(/^2\d{3}-/, 'Enter a date from the year 2000 on');
const schema = object({
  from: dateRule,
  to: dateRule.test({
    message: 'The last day cannot be before the first',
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
    <Sheet title="Dates" {...sheet}>
      <DateTimeField dateOnly form={form} name="from" label="First day" />
      <DateTimeField dateOnly form={form} name="to" label="Last day" />
      <SubmitButton form={form} label="Show" />
    </Sheet>
  );
};

export default DatesSheet;
