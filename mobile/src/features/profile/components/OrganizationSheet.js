import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { object, string } from 'yup';

import { profileApi } from '../../../api/profileApi';
import {
  Sheet,
  SubmitButton,
  TextField,
  TimeZoneField,
  toast,
  useEditSaver,
  useSubmitForm,
} from '../../../components';
import { requiredText } from '../../../utils/rules';
import { useUpdateOrganizationMutation } from '../accountApi';

const schema = object({
  name: requiredText(() => t("Enter the organization's name")),
  timezone: string(),
});

const detailsOf = ({ organizationName, timezone }) => ({ name: organizationName, timezone });

const OrganizationSheet = ({ membership, ...sheet }) => {
  const [update] = useUpdateOrganizationMutation();
  const [fetchProfile] = profileApi.useLazyProfileQuery();
  const [opened] = useState(detailsOf(membership));
  const saveEdit = useEditSaver({
    send: (edit) => update({ id: membership.organizationId, ...edit }).unwrap(),
    reread: async () => {
      const { memberships } = await fetchProfile().unwrap();
      return detailsOf(memberships.find(({ id }) => id === membership.id) ?? membership);
    },
  });
  const form = useSubmitForm({
    schema,
    defaultValues: opened,
    onSubmit: async (values) => {
      await saveEdit(form, opened, values);
      toast(t('Organization saved'));
      sheet.onClose();
    },
  });
  return (
    <Sheet title={t('Edit organization')} dirty={form.dirty} {...sheet}>
      <TextField form={form} name="name" label={t('Name')} kind="name" />
      <TimeZoneField
        form={form}
        hint={t(
          'For new events and later sales. Existing events keep their own zone, and sales already booked stay in their month.',
        )}
      />
      <SubmitButton form={form} label={t('Save')} />
    </Sheet>
  );
};

export default OrganizationSheet;
