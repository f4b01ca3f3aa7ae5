import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { Card, QueryView, Screen, Segment, Text } from '../../../components';
import { usePolling } from '../../../sync';
import { nameOf } from '../../../utils/people';
import { MemberSummary } from '../components/MemberCard';
import MemberEvents from '../components/MemberEvents';
import MemberOptions from '../components/MemberOptions';
import MemberTickets from '../components/MemberTickets';
import { roleOf, useManager } from '../members';
import { useTeamMemberQuery } from '../teamApi';

const LISTS = [
  worded({ value: 'events', label: () => t('Events') }),
  worded({ value: 'tickets', label: () => t('Generated tickets') }),
];

const describeSeller = ({ sellerCode, generationQuota }) => {
  if (!sellerCode) return t('You see their email and code once they are on one of your events.');
  return generationQuota === null
    ? t('Seller code {code} · No default quota', { code: sellerCode })
    : t('Seller code {code} · Default quota {quota, number}', {
        code: sellerCode,
        quota: generationQuota,
      });
};

const MemberScreen = ({ route }) => {
  const query = useTeamMemberQuery(route.params.membershipId, usePolling());
  const member = query.currentData;
  const isOrganizer = useManager(member?.organizationId)?.role === 'organizer';
  const [list, setList] = useState('events');

  if (!member) {
    return (
      <Screen title={t('Team member')}>
        <QueryView query={query} skeleton={[150, 44, 116]} />
      </Screen>
    );
  }

  const List = list === 'events' ? MemberEvents : MemberTickets;
  const header = (
    <>
      <QueryView query={query}>
        {() => (
          <Card hero>
            <MemberSummary member={member} />
          </Card>
        )}
      </QueryView>
      {member.role === 'seller' && !member.left && (
        <Text selectable variant="detail" tone="muted">
          {describeSeller(member)}
        </Text>
      )}
      <Segment label={t('Show')} options={LISTS} value={list} onChange={setList} />
    </>
  );
  return (
    <Screen
      title={nameOf(member)}
      subtitle={roleOf(member).label}
      scroll={false}
      actions={isOrganizer && !member.left && <MemberOptions member={member} />}
    >
      <List member={member} header={header} isOrganizer={isOrganizer} onRefresh={query.refetch} />
    </Screen>
  );
};

export default MemberScreen;
