import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';

import { EventPicker, EventStateNote, QueryView, Screen, Segment } from '../../../components';
import { usePolling } from '../../../sync';
import Charts from '../components/Charts';
import { useStatisticsQuery } from '../statisticsApi';

const PERIODS = [
  worded({ value: 'day', label: () => t('Day') }),
  worded({ value: 'week', label: () => t('Week') }),
  worded({ value: 'month', label: () => t('Month') }),
];

const StatisticsScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const [period, setPeriod] = useState('day');
  const chart = eventId + period;
  const [page, setPage] = useState({ chart });
  if (page.chart !== chart) setPage({ chart });

  const query = useStatisticsQuery({ eventId, period, until: page.until }, usePolling());
  // The charts stay while other bars of the same run are on their way.
  const statistics = page.until && !query.isError ? query.data : query.currentData;
  return (
    <Screen
      broad
      title={t('Statistics')}
      subtitle={statistics?.ownSales && t('Your sales')}
      onRefresh={query.refetch}
    >
      <EventPicker
        eventId={eventId}
        name={statistics?.name}
        onChange={(chosen) => navigation.setParams({ eventId: chosen })}
      />
      <EventStateNote event={statistics} />
      <Segment label={t('Period')} options={PERIODS} value={period} onChange={setPeriod} />
      <QueryView query={{ ...query, currentData: statistics }} skeleton={[280, 180, 280]}>
        {() => (
          <Charts
            key={chart}
            statistics={statistics}
            onPage={(until) => setPage({ chart, until })}
            onOpenChannel={(channel) => navigation.navigate('Channel', { eventId, channel })}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default StatisticsScreen;
