import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { array, object } from 'yup';
import {
  Button,
  Card,
  ChoiceField,
  IconButton,
  Row,
  SectionHead,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { countRule, emailRule } from '../../../utils/rules';
import { ROLE_OPTIONS, roleOf, useManager } from '../members';
import { useInviteMemberMutation } from '../teamApi';
import EventPicker from './EventPicker';

const schema = object({
  email: emailRule(),
  assignments: array().when('role', {
    is: 'seller',
    then: (events) => events.of(object({ quota: countRule() })),
  }),
});

// Organizers see every event, and quotas bind only sellers.
const assignmentsFor = ({ role, assignments }) =>
  role === 'organizer'
    ? []
    : assignments.map(({ eventId, quota }) => ({
        eventId,
        quota: role === 'seller' ? quota : null,
      }));

const InviteForm = ({ organizationId, onInvited }) => {
  const [inviteMember] = useInviteMemberMutation();
  const [choosing, setChoosing] = useState(false);
  const form = useSubmitForm({
    schema,
    defaultValues: { email: '', role: 'seller', assignments: [] },
    onSubmit: async (values) => {
      const { email, role } = values;
      const invitation = { organizationId, email, role, assignments: assignmentsFor(values) };
      onInvited({ email, ...(await inviteMember(invitation).unwrap()) });
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'assignments' });
  const role = useWatch({ control: form.control, name: 'role' });
  const choosesRole = useManager(organizationId)?.role === 'organizer';
  useLeaveGuard(form.dirty);

  return (
    <>
      <TextField form={form} name="email" label="Email" kind="email" />
      {choosesRole && (
        <ChoiceField
          form={form}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          hint={roleOf({ role }).detail}
        />
      )}
      {role !== 'organizer' && (
        <>
          <SectionHead title="Events" />
          {fields.map(({ id, name }, index) => (
            <Card key={id}>
              <Row
                title={name}
                right={
                  <IconButton
                    icon="close"
                    tone="muted"
                    label={`Remove ${name}`}
                    onPress={() => remove(index)}
                  />
                }
              />
              {role === 'seller' && (
                <TextField
                  form={form}
                  name={`assignments.${index}.quota`}
                  label="Quota"
                  aria-label={`Quota for ${name}`}
                  kind="count"
                  hint="Tickets they may generate. Leave empty for no limit."
                />
              )}
            </Card>
          ))}
          {fields.length === 0 && (
            <Text variant="detail" tone="muted">
              They see only the events that you add, now or later.
            </Text>
          )}
          <Button
            kind="secondary"
            icon="plus"
            label="Add an event"
            onPress={() => {
              Keyboard.dismiss();
              setChoosing(true);
            }}
          />
        </>
      )}
      <SubmitButton form={form} label="Create invitation" />
      <EventPicker
        visible={choosing}
        organizationId={organizationId}
        taken={fields.map(({ eventId }) => eventId)}
        onChoose={({ id, name }) =>
          append({ eventId: id, name, quota: '' }, { shouldFocus: false })
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default InviteForm;
