import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { IconButton, PickerSheet, Screen, Segment, SelectBox } from '../../../components';
import { useOffline } from '../../../sync';
import InvitationList from '../components/InvitationList';
import MemberList from '../components/MemberList';
import { roleOf, useManagedMemberships } from '../members';

const LISTS = [
  worded({ value: 'members', label: () => t('Members') }),
  worded({ value: 'invited', label: () => t('Invited') }),
];

const TeamScreen = ({ navigation }) => {
  const managed = useManagedMemberships();
  const [chosenId, setChosenId] = useState(null);
  const [choosing, setChoosing] = useState(false);
  const [list, setList] = useState('members');
  const offline = useOffline();

  const manager = managed.find(({ organizationId }) => organizationId === chosenId) ?? managed[0];
  // The role was just lost, and this tab is about to go.
  if (!manager) return null;

  const { organizationId, organizationName } = manager;
  const invite = {
    label: t('Invite'),
    disabled: offline,
    onPress: () => navigation.navigate('Invite', { organizationId }),
  };
  const List = list === 'members' ? MemberList : InvitationList;
  const header = (
    <>
      {managed.length > 1 && (
        <SelectBox
          label={t('Organization')}
          text={organizationName}
          onPress={() => setChoosing(true)}
        />
      )}
      <Segment label={t('Show')} options={LISTS} value={list} onChange={setList} />
    </>
  );

  return (
    <Screen
      title={t('Team')}
      scroll={false}
      actions={<IconButton icon="plus" kind="accent" {...invite} />}
    >
      <List key={organizationId} manager={manager} header={header} invite={invite} />
      <PickerSheet
        visible={choosing}
        title={t('Organization')}
        options={managed.map((membership) => ({
          value: membership.organizationId,
          label: membership.organizationName,
          detail: roleOf(membership).label,
        }))}
        value={organizationId}
        onChange={setChosenId}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
};

export default TeamScreen;
