import { formatMoney, formatTickets } from '@event-sales/core/money';
import { formatChange } from '@event-sales/core/shares';
import { formatClock, formatDateTime, formatDay } from '@event-sales/core/time';
import { View } from 'react-native';

import { Card, Row, RowGroup, SectionHead, Text } from '../../../components';

const TITLES = {
  day: 'Against the previous day',
  week: 'Against the previous week',
  month: 'Against the previous month',
};

const toneOf = (percent) => ['error', 'muted', 'good'][Math.sign(percent) + 1];

const Change = ({ title, figures: { current, previous, changePercent }, format }) => {
  const against = `against ${format(previous)}`;
  const change = formatChange(changePercent);
  const spoken = changePercent === null ? 'no percentage' : change;
  return (
    <View accessible role="group" aria-label={`${title}: ${format(current)} ${against}, ${spoken}`}>
      <Row
        title={format(current)}
        subtitle={against}
        right={
          <Text variant="figure" tone={toneOf(changePercent)}>
            {change}
          </Text>
        }
      />
    </View>
  );
};

const Comparison = ({ statistics }) => {
  const { comparison, period, timezone } = statistics;
  const describe = ({ from, to }) =>
    period === 'day'
      ? `${formatDay(to, timezone)} until ${formatClock(to, timezone)}`
      : `${formatDay(from, timezone)} to ${formatDateTime(to, timezone)}`;
  return (
    <>
      <SectionHead icon="compare-horizontal" title={TITLES[period]} />
      <Card>
        <RowGroup>
          <Change title="Tickets" figures={comparison.sold} format={formatTickets} />
          <Change
            title="Revenue"
            figures={comparison.revenueCents}
            format={(cents) => formatMoney(cents, statistics)}
          />
        </RowGroup>
        <Text variant="caption" tone="muted">
          {describe(comparison.ranges.current)}, against {describe(comparison.ranges.previous)}.
        </Text>
      </Card>
    </>
  );
};

export default Comparison;
