import { attempt, confirm, offlineReason, OptionsMenu, useSheet } from '../../../components';
import { useOffline } from '../../../sync';
import { nameOf } from '../../../utils/people';
import { ROLE_OPTIONS } from '../members';
import { useChangeMemberMutation, useLazyTeamMemberQuery } from '../teamApi';
import QuotaSheet from './QuotaSheet';

const MemberOptions = ({ member }) => {
  const [changeMember] = useChangeMemberMutation();
  const [readMember] = useLazyTeamMemberQuery();
  const quota = useSheet();
  const offline = useOffline();
  const name = nameOf(member);

  const change = (changes) => changeMember({ id: member.id, ...changes }).unwrap();
  const askThenChange = (question, changes, done) => async () => {
    if (await confirm(question)) await attempt(change(changes), done);
  };

  const roleChanges = ROLE_OPTIONS.filter(({ value }) => value !== member.role).map((role) => ({
    icon: 'account-switch',
    title: `Make ${role.value}`,
    subtitle: role.detail,
    onPress: askThenChange(
      {
        title: `Change ${name} to ${role.value}?`,
        message: `${role.detail}.`,
        action: 'Change role',
      },
      { role: role.value },
      'Role changed',
    ),
  }));
  const defaultQuota = {
    icon: 'counter',
    title: 'Default quota',
    subtitle: 'For events with no quota of their own',
    onPress: () => quota.open(),
  };
  const deactivate = {
    icon: 'account-off',
    tone: 'error',
    title: 'Deactivate',
    onPress: askThenChange(
      {
        title: `Deactivate ${name}?`,
        message: 'They lose access at once. Their sales, tickets and balances remain.',
        action: 'Deactivate',
        danger: true,
      },
      { active: false },
      `${name} is deactivated`,
    ),
  };
  const reactivate = {
    icon: 'account-check',
    title: 'Reactivate',
    onPress: () => attempt(change({ active: true }), `${name} is active again`),
  };
  const options = [
    ...(member.role === 'seller' ? [defaultQuota] : []),
    ...roleChanges,
    member.active ? deactivate : reactivate,
  ];

  return (
    <>
      <OptionsMenu
        title={name}
        options={options.map((option) =>
          offline ? { ...option, disabled: true, subtitle: offlineReason() } : option,
        )}
      />
      <QuotaSheet
        key={quota.key}
        title="Default quota"
        hint="Tickets they may generate for each event. Leave empty for no limit."
        of={member}
        field="generationQuota"
        send={change}
        reread={() => readMember(member.id).unwrap()}
        {...quota.props}
      />
    </>
  );
};

export default MemberOptions;
