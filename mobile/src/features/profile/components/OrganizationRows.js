import { formatCount, formatMoney } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Row, RowGroup } from '../../../components';
import { PasteLinkSheet } from '../../auth';
import { useWork } from '../../work';
import RolePill from './RolePill';

export const settingsOf = ({ currency, timezone }) =>
  `${currency} · ${timezone.replace(/_/g, ' ')}`;

const MembershipRow = ({ membership }) => {
  const navigation = useNavigation();
  const { id, role, organizationName } = membership;
  const { totals } = useWork(role === 'seller' ? id : null);
  return (
    <Row
      icon="domain"
      title={organizationName}
      subtitle={
        totals
          ? `You sold ${formatCount(totals.sold)} · ${formatMoney(totals.revenueCents, membership)}`
          : settingsOf(membership)
      }
      right={<RolePill role={role} />}
      onPress={() => navigation.navigate('Organization', { membershipId: id })}
    />
  );
};

const OrganizationRows = ({ memberships }) => {
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <RowGroup title="Organizations">
        {memberships.map((membership) => (
          <MembershipRow key={membership.id} membership={membership} />
        ))}
        <Row
          icon="plus"
          title="Join another"
          subtitle="With an invitation link"
          onPress={() => setPasting(true)}
        />
      </RowGroup>
      <PasteLinkSheet
        title="Join an organization"
        hint="Paste the invitation that its organizer sent you"
        visible={pasting}
        onClose={() => setPasting(false)}
      />
    </>
  );
};

export default OrganizationRows;
