import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';

import { Card, EmptyState, PagedList, Pill, Row, Screen, Text } from '../../../components';
import { usePolling } from '../../../sync';
import CurrencyTotals from '../components/CurrencyTotals';
import StillOpen from '../components/StillOpen';
import { useOpenBalancesInfiniteQuery } from '../settlementApi';

const OpenBalancesScreen = ({ navigation }) => {
  const query = useOpenBalancesInfiniteQuery(undefined, usePolling());
  const totals = query.currentData?.pages[0].totals ?? [];

  const renderEvent = ({ item: event }) => (
    <Card onPress={() => navigation.navigate('Settlement', { eventId: event.id })}>
      <Row
        chevron
        title={event.name}
        subtitle={`${formatDateTime(event.startsAt, event.timezone)} · ${event.organizationName}`}
        right={<Pill label={t('{count, number} open', { count: event.open })} tone="warning" />}
      />
      <StillOpen totals={event} money={event} variant="strong" />
    </Card>
  );

  return (
    <Screen title={t('Open balances')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderEvent}
        skeleton={[120, 130, 130]}
        header={
          totals.length > 0 && (
            <Card hero>
              <Text variant="detail" tone="muted">
                {t('All the events that you manage')}
              </Text>
              <CurrencyTotals totals={totals} variant="title" />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="check-all"
            tone="good"
            title={t('Everyone is settled')}
            message={t('An event shows here while someone owes money for it or is owed some.')}
          />
        }
      />
    </Screen>
  );
};

export default OpenBalancesScreen;
