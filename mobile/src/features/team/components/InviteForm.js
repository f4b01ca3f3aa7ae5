import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { parsePeople } from '@event-sales/core/people';
import { useWatch } from 'react-hook-form';
import { array, object } from 'yup';
import {
  ChoiceField,
  RowGroup,
  SubmitButton,
  TextField,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { openInTab } from '../../../services/navigation';
import { countRule, readableBy } from '../../../utils/rules';
import {
  assignmentsFor,
  asUnread,
  BLANK_PLACE,
  describeOutcome,
  getsInvited,
} from '../invitations';
import { ROLE_OPTIONS, roleOf, useManager } from '../members';
import { useInvitePeopleMutation } from '../teamApi';
import { useInvitationPreview } from '../useInvitationPreview';
import InvitedEvents from './InvitedEvents';
import Invitee from './Invitee';

const checkList = (text) => {
  const { length } = parsePeople(text).people;
  if (length === 0) return { error: t('Enter an email address like name@example.com') };
  const most = limits.invitedAtOnce;
  return length > most
    ? {
        error: t(
          'This list has {count, number} addresses. Invite at most {most, number} at a time',
          { count: length, most },
        ),
      }
    : {};
};

const schema = object({
  email: readableBy(checkList),
  assignments: array().when('role', {
    is: 'seller',
    then: (events) => events.of(object({ quota: countRule(), guestQuota: countRule() })),
  }),
});

const isOn = (eventId, { keptQuotas = [] }) =>
  keptQuotas.some((kept) => kept.eventId === eventId && kept.isOnEvent);

/** Invites one person or a pasted list, to `event` to begin with if there is one. */
const InviteForm = ({ organizationId, event, onInvited }) => {
  const [invitePeople] = useInvitePeopleMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      email: '',
      role: 'seller',
      assignments: event ? [{ eventId: event.id, name: event.name, ...BLANK_PLACE }] : [],
    },
    onSubmit: async (values) => {
      const { people, unread } = parsePeople(values.email);
      const offer = { people, role: values.role, assignments: assignmentsFor(values) };
      const { items } = await invitePeople({ organizationId, ...offer }).unwrap();
      const answered = items.map((outcome, place) => ({ ...people[place], ...outcome }));
      onInvited([...answered, ...unread.map(asUnread)]);
    },
  });
  const values = useWatch({ control: form.control });
  const { role } = values;
  const { people, unread, isCurrent } = useInvitationPreview(organizationId, values);
  const invited = people.filter(getsInvited);
  const exceptions = [...people.filter(describeOutcome), ...unread];
  const choosesRole = useManager(organizationId)?.role === 'organizer';
  useLeaveGuard(form.dirty);

  const takesQuota = (eventId) =>
    role === 'seller' && (people.length === 0 || invited.some((person) => !isOn(eventId, person)));

  return (
    <>
      <TextField
        multiline
        form={form}
        name="email"
        label={t('Email')}
        kind="email"
        hint={t('One address, or paste a whole list from a mail, a chat or a spreadsheet.')}
      />
      {exceptions.length > 0 && (
        <RowGroup>
          {exceptions.slice(0, limits.invitedAtOnce).map(({ membershipId, ...person }) => (
            <Invitee
              key={person.email}
              person={person}
              onPress={membershipId && (() => openInTab('Team', 'Member', { membershipId }))}
            />
          ))}
        </RowGroup>
      )}
      {choosesRole && (
        <ChoiceField
          form={form}
          name="role"
          label={t('Role')}
          options={ROLE_OPTIONS}
          hint={roleOf({ role }).detail}
        />
      )}
      {role !== 'organizer' && (
        <InvitedEvents form={form} organizationId={organizationId} takesQuota={takesQuota} />
      )}
      <SubmitButton
        form={form}
        label={
          invited.length > 1
            ? t('Invite {count, number} people', { count: invited.length })
            : t('Create invitation')
        }
        disabled={isCurrent && invited.length === 0}
      />
    </>
  );
};

export default InviteForm;
