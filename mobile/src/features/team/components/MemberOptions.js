import { t } from '@event-sales/core/language';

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
    title: t(
      '{role, select, organizer {Make organizer} promoter {Make promoter} other {Make seller}}',
      { role: role.value },
    ),
    subtitle: role.detail,
    onPress: askThenChange(
      {
        title: t(
          '{role, select, organizer {Change {name} to organizer?} promoter {Change {name} to promoter?} other {Change {name} to seller?}}',
          { name, role: role.value },
        ),
        message: `${role.detail}.`,
        action: t('Change role'),
      },
      { role: role.value },
      t('Role changed'),
    ),
  }));
  const defaultQuota = {
    icon: 'counter',
    title: t('Default quota'),
    subtitle: t('For events with no quota of their own'),
    onPress: () => quota.open(),
  };
  const deactivate = {
    icon: 'account-off',
    tone: 'error',
    title: t('Deactivate'),
    onPress: askThenChange(
      {
        title: t('Deactivate {name}?', { name }),
        message: t('They lose access at once. Their sales, tickets and balances remain.'),
        action: t('Deactivate'),
        danger: true,
      },
      { active: false },
      t('{name} is deactivated', { name }),
    ),
  };
  const reactivate = {
    icon: 'account-check',
    title: t('Reactivate'),
    onPress: () => attempt(change({ active: true }), t('{name} is active again', { name })),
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
        title={t('Default quota')}
        hint={t('Tickets they may generate for each event. Leave empty for no limit.')}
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
