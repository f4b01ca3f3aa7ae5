import { object } from 'yup';
import { Sheet, SubmitButton, TextField, toast, useSubmitForm } from '../../../components';
import { countRule } from '../../../utils/rules';

const schema = object({ quota: countRule() });

/** Edits one quota. `onSave` gets a number, or null for none. */
const QuotaSheet = ({ quota, hint, onSave, ...sheet }) => {
  const form = useSubmitForm({
    schema,
    values: { quota: String(quota ?? '') },
    onSubmit: async (values) => {
      // An untouched quota is not sent, since a colleague may have changed it meanwhile.
      if (form.wasEdited('quota')) await onSave(values.quota);
      sheet.onClose();
      toast('Quota saved');
    },
  });
  return (
    <Sheet dirty={form.dirty} onClosed={() => form.reset()} {...sheet}>
      <TextField
        last
        selectTextOnFocus
        form={form}
        name="quota"
        label="Quota"
        kind="count"
        hint={hint}
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
};

export default QuotaSheet;
