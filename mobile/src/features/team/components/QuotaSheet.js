import { t } from '@event-sales/core/language';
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
import PlaceFields from './PlaceFields';

/**
 * Edits the quota in `of[field]`, where null is none, and with `wholePlace` the rest of a place in
 * an event. `send` and `reread` are useEditSaver's.
 */
const QuotaSheet = ({ of, field = 'quota', wholePlace, hint, send, reread, ...sheet }) => {
  const [opened] = useState(of);
  const toFields = (holder) => ({
    [field]: String(holder[field] ?? ''),
    ...(wholePlace && { guestQuota: String(holder.guestQuota ?? ''), door: !!holder.door }),
  });
  const saveEdit = useEditSaver({ send, reread, toFields });
  const form = useSubmitForm({
    schema: object({ [field]: countRule(), ...(wholePlace && { guestQuota: countRule() }) }),
    defaultValues: toFields(opened),
    onSubmit: async (values) => {
      await saveEdit(form, opened, values);
      sheet.onClose();
      toast(values.door === opened.door || !wholePlace ? t('Quota saved') : t('Door duty saved'));
    },
  });
  return (
    <Sheet dirty={form.dirty} {...sheet}>
      <TextField
        last
        selectTextOnFocus
        form={form}
        name={field}
        label={t('Quota')}
        kind="count"
        hint={hint}
      />
      {wholePlace && <PlaceFields form={form} />}
      <SubmitButton form={form} label={t('Save')} />
    </Sheet>
  );
};

export default QuotaSheet;
