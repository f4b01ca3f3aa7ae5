import { useState } from 'react';
import { object } from 'yup';
import {
  Sheet,
  SubmitButton,
  TextField,
  toast,
  useEditSaver,
  useSubmitForm,
} from '../../../components';
import { countRule } from '../../../utils/rules';

/** Edits the quota in `of[field]`, where null is none. `send` and `reread` are useEditSaver's. */
const QuotaSheet = ({ of, field = 'quota', hint, send, reread, ...sheet }) => {
  const [opened] = useState(of);
  const toFields = (holder) => ({ [field]: String(holder[field] ?? '') });
  const saveEdit = useEditSaver({ send, reread, toFields });
  const form = useSubmitForm({
    schema: object({ [field]: countRule() }),
    defaultValues: toFields(opened),
    onSubmit: async (values) => {
      await saveEdit(form, opened, values);
      sheet.onClose();
      toast('Quota saved');
    },
  });
  return (
    <Sheet dirty={form.dirty} {...sheet}>
      <TextField
        last
        selectTextOnFocus
        form={form}
        name={field}
        label="Quota"
        kind="count"
        hint={hint}
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
};

export default QuotaSheet;
