import { t } from '@event-sales/core/language';

import { EventStateNote, Notice, QueryView, Screen } from '../../../components';
import { useServerTime, withLiveDashboard } from '../../../sync';
import EventView from '../components/EventView';
import RangeChips from '../components/RangeChips';
import SellerRanking from '../components/SellerRanking';
import { rangeOf, whyUnknown } from '../ranges';
import { useRanking } from '../useFigures';

const SKELETON = [44, 320];

const Ranking = ({ eventQuery, range }) => {
  const view = { event: eventQuery.currentData, ...useServerTime(eventQuery) };
  const { query } = useRanking(view, range);
  if (view.event.ownSales)
    return <Notice tone="muted">{t('Only organizers and promoters see the ranking.')}</Notice>;
  return (
    <>
      <EventStateNote event={view.event} />
      <RangeChips range={range} />
      {range === 'all' || view.isCurrent ? (
        <QueryView query={query} skeleton={SKELETON}>
          {({ sellers }) => <SellerRanking title={t('Sellers')} sellers={sellers} view={view} />}
        </QueryView>
      ) : (
        <Notice tone="muted">{whyUnknown(view)}</Notice>
      )}
    </>
  );
};

const RankingScreen = ({ route, eventQuery }) => (
  <Screen title={t('Ranking')} subtitle={eventQuery.currentData?.name}>
    <EventView query={eventQuery} skeleton={SKELETON}>
      {() => <Ranking eventQuery={eventQuery} range={rangeOf(route)} />}
    </EventView>
  </Screen>
);

export default withLiveDashboard(RankingScreen);
