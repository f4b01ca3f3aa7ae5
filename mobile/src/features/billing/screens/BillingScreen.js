import { t } from '@event-sales/core/language';
import { useState } from 'react';

import { itemsOf } from '../../../api/paging';
import { membershipsAs, useProfile } from '../../../api/profileApi';
import {
  EmptyState,
  PagedList,
  PickerSheet,
  Screen,
  SelectBox,
  useFirstBeside,
} from '../../../components';
import { usePolling } from '../../../sync';
import { useStatementsInfiniteQuery } from '../billingApi';
import StatementCard from '../components/StatementCard';

const BillingScreen = ({ navigation }) => {
  const organizations = membershipsAs(useProfile(), 'organizer').map((membership) => ({
    value: membership.organizationId,
    label: membership.organizationName,
  }));
  const [chosen, setChosen] = useState();
  const [choosing, setChoosing] = useState(false);
  const organization = organizations.find(({ value }) => value === chosen) ?? organizations[0];
  const query = useStatementsInfiniteQuery(organization?.value, {
    ...usePolling(),
    skip: !organization,
  });
  const ids = itemsOf(query.currentData).map(({ id }) => id);
  useFirstBeside('Statement', 'statementId', ids);

  return (
    <Screen title={t('Billing')} scroll={false}>
      <PagedList
        query={query}
        skeleton={[180, 180, 180]}
        header={
          organizations.length > 1 && (
            <SelectBox
              label={t('Organization')}
              text={organization.label}
              onPress={() => setChoosing(true)}
            />
          )
        }
        renderItem={({ item }) => (
          <StatementCard
            statement={item}
            onPress={() => navigation.navigate('Statement', { statementId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="receipt-text"
            title={t('No statements yet')}
            message={t('Put an event on sale. A month’s statement opens with its first sale.')}
          />
        }
      />
      <PickerSheet
        visible={choosing}
        title={t('Organization')}
        options={organizations}
        value={organization?.value}
        onChange={setChosen}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
};

export default BillingScreen;
