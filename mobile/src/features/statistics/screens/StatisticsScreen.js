import { useState } from 'react';

import { EmptyState, EventPicker, QueryView, Screen, Segment } from '../../../components';
import { usePolling } from '../../../sync';
import Buyers from '../components/Buyers';
import Comparison from '../components/Comparison';
import PeakHours from '../components/PeakHours';
import SalesBars from '../components/SalesBars';
import { useStatisticsQuery } from '../statisticsApi';

const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const Charts = ({ statistics, onOpenChannel }) =>
  statistics.sold === 0 ? (
    <EmptyState
      icon="chart-bar"
      title="No sales yet"
      message="Charts appear here with the first sale. Meanwhile you can choose another event."
    />
  ) : (
    <>
      <SalesBars statistics={statistics} />
      <Comparison statistics={statistics} />
      <PeakHours statistics={statistics} />
      <Buyers statistics={statistics} onOpenChannel={onOpenChannel} />
    </>
  );

const StatisticsScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const [period, setPeriod] = useState('day');
  const query = useStatisticsQuery({ eventId, period }, usePolling());
  const statistics = query.currentData;
  return (
    <Screen
      title="Statistics"
      subtitle={statistics?.ownSales && 'Your sales'}
      onRefresh={query.refetch}
    >
      <EventPicker
        eventId={eventId}
        name={statistics?.name}
        onChange={(chosen) => navigation.setParams({ eventId: chosen })}
      />
      <Segment label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <QueryView query={query} skeleton={[280, 180, 280]}>
        {(data) => (
          <Charts
            key={eventId + period}
            statistics={data}
            onOpenChannel={(channel) => navigation.navigate('Channel', { eventId, channel })}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default StatisticsScreen;
