import { useState } from 'react';

import { EventPicker, EventStateNote, QueryView, Screen, Segment } from '../../../components';
import { usePolling } from '../../../sync';
import Charts from '../components/Charts';
import { useStatisticsQuery } from '../statisticsApi';

const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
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
      title="Statistics"
      subtitle={statistics?.ownSales && 'Your sales'}
      onRefresh={query.refetch}
    >
      <EventPicker
        eventId={eventId}
        name={statistics?.name}
        onChange={(chosen) => navigation.setParams({ eventId: chosen })}
      />
      <EventStateNote event={statistics} />
      <Segment label="Period" options={PERIODS} value={period} onChange={setPeriod} />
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
