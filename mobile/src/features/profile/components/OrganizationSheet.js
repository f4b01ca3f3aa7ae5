import { object, string } from 'yup';

import {
  Sheet,
  SubmitButton,
  TextField,
  TimeZoneField,
  toast,
  useSubmitForm,
} from '../../../components';
import { requiredText } from '../../../utils/rules';
import { useUpdateOrganizationMutation } from '../accountApi';

const schema = object({ name: requiredText("Enter the organization's name"), timezone: string() });

const OrganizationSheet = ({ membership, visible, onClose }) => {
  const [update] = useUpdateOrganizationMutation();
  const values = { name: membership.organizationName, timezone: membership.timezone };
  const form = useSubmitForm({
    schema,
    values,
    onSubmit: async (changes) => {
      await update({ id: membership.organizationId, ...changes }).unwrap();
      toast('Organization saved');
      onClose();
    },
  });
  return (
    <Sheet
      visible={visible}
      title="Edit organization"
      dirty={form.dirty}
      onClose={onClose}
      onClosed={() => form.reset(values)}
    >
      <TextField form={form} name="name" label="Name" kind="name" />
      <TimeZoneField
        form={form}
        hint="For statements and new events. Existing events keep their own."
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
};

export default OrganizationSheet;
