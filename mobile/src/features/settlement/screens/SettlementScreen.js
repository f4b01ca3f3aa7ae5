import { t } from '@event-sales/core/language';
import { unsettledFirst } from '@event-sales/core/settlement';
import { useCallback } from 'react';

import {
  EmptyState,
  EventStateNote,
  PagedList,
  Screen,
  usePeopleSearch,
  useSheet,
} from '../../../components';
import BalanceCard from '../components/BalanceCard';
import ExportSheet from '../components/ExportSheet';
import PaymentSheet from '../components/PaymentSheet';
import TermsRow from '../components/TermsRow';
import Totals from '../components/Totals';
import { useRightsOver } from '../rights';
import { useSettlement } from '../settlementApi';
import BalanceScreen from './BalanceScreen';

const keyOf = ({ membershipId }) => membershipId;

const SettlementScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const query = useSettlement(eventId);
  const event = query.currentData;
  const rightsOver = useRightsOver(event);
  const payment = useSheet();
  const { isNamesake, matchesIn, searchBox, noMatch } = usePeopleSearch(event);
  const itemsIn = useCallback((data) => unsettledFirst(matchesIn(data)), [matchesIn]);
  const paying = event?.items.find((balance) => keyOf(balance) === payment.subject);

  if (event?.ownSales && event.items[0]) {
    return <BalanceScreen route={{ params: { eventId, membershipId: keyOf(event.items[0]) } }} />;
  }

  const renderBalance = ({ item }) => (
    <BalanceCard
      event={event}
      balance={item}
      isNamesake={isNamesake(item)}
      onOpen={() => navigation.navigate('Balance', { eventId, membershipId: keyOf(item) })}
      onSettle={rightsOver(item).mayPay && (() => payment.open(keyOf(item)))}
    />
  );

  return (
    <Screen
      title={t('Settle up')}
      subtitle={event?.name}
      scroll={false}
      actions={event && <ExportSheet eventId={eventId} />}
    >
      <PagedList
        query={query}
        itemsIn={itemsIn}
        keyExtractor={keyOf}
        renderItem={renderBalance}
        skeleton={[190, 56, 116, 116]}
        header={
          event && (
            <>
              <EventStateNote event={event} />
              <Totals event={event} isLive={query.isLive} />
              <TermsRow event={event} />
              {searchBox}
            </>
          )
        }
        empty={
          noMatch || (
            <EmptyState
              icon="hand-coin"
              title={t('No sellers on this event')}
              message={t("Each seller's cash, commission and balance show here.")}
              action={{
                label: t('Choose the team'),
                onPress: () => navigation.navigate('EventTeam', { eventId }),
              }}
            />
          )
        }
      />
      {paying && (
        <PaymentSheet key={payment.key} event={event} balance={paying} {...payment.props} />
      )}
    </Screen>
  );
};

export default SettlementScreen;
