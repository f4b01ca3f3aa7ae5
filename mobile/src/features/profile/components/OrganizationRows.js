import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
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
          ? t('You sold {count, number} · {amount}', {
              count: totals.sold,
              amount: formatMoney(totals.revenueCents, membership),
            })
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
      <RowGroup title={t('Organizations')}>
        {memberships.map((membership) => (
          <MembershipRow key={membership.id} membership={membership} />
        ))}
        <Row
          icon="plus"
          title={t('Join another')}
          subtitle={t('With an invitation link')}
          onPress={() => setPasting(true)}
        />
      </RowGroup>
      <PasteLinkSheet
        title={t('Join an organization')}
        hint={t('Paste the invitation that its organizer sent you')}
        visible={pasting}
        onClose={() => setPasting(false)}
      />
    </>
  );
};

export default OrganizationRows;
