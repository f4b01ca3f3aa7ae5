import { t } from '@event-sales/core/language';
import { StyleSheet } from 'react-native';

import { itemsOf } from '../../../api/paging';
import { useProfile } from '../../../api/profileApi';
import { Chips, EmptyState, PagedList, Screen } from '../../../components';
import WorkedEvent from '../components/WorkedEvent';
import WorkMonth from '../components/WorkMonth';
import WorkTotals from '../components/WorkTotals';
import { useWork } from '../workApi';

const rowsOf = (data) =>
  itemsOf(data).flatMap((month) => [
    { id: month.month, month },
    ...month.events.map((event, place) => ({ id: `${month.month} ${place}`, event })),
  ]);

const kindOf = (row) => (row.month ? 'month' : 'event');

const WorkScreen = ({ route, navigation }) => {
  const memberships = useProfile()?.memberships ?? [];
  const membership =
    memberships.find(({ id }) => id === route.params?.membershipId) ??
    memberships.find(({ role }) => role === 'seller') ??
    memberships[0];
  const { query, totals } = useWork(membership?.id);

  const renderRow = ({ item: { month, event } }) => {
    if (month) return <WorkMonth month={month} money={membership} />;
    const { eventId } = event;
    const openBalance = () =>
      navigation.navigate('Balance', { eventId, membershipId: membership.id });
    return <WorkedEvent event={event} money={membership} onPress={eventId && openBalance} />;
  };

  return (
    <Screen title={t('Your work')} subtitle={membership?.organizationName} scroll={false}>
      <PagedList
        query={query}
        itemsIn={rowsOf}
        getItemType={kindOf}
        renderItem={renderRow}
        skeleton={[180, [72, 72], 150]}
        header={
          <>
            {memberships.length > 1 && (
              <Chips
                label={t('Organization')}
                options={memberships.map(({ id, organizationName }) => ({
                  value: id,
                  label: organizationName,
                }))}
                value={membership.id}
                onChange={(membershipId) => navigation.setParams({ membershipId })}
                style={styles.organizations}
              />
            )}
            {itemsOf(query.currentData).length > 0 && (
              <WorkTotals totals={totals} money={membership} isLive={!query.isError} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('No sales of your own yet')}
            message={t(
              "Tickets and guests that you add, and sales through a seller's link, show here with what they earn you.",
            )}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  organizations: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default WorkScreen;
