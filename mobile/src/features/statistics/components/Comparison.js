import { t, worded } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { formatChange } from '@event-sales/core/shares';
import { formatClock, formatDateTime, formatDay } from '@event-sales/core/time';
import { View } from 'react-native';

import { Card, Row, RowGroup, SectionHead, Text } from '../../../components';

const TITLES = worded({
  day: () => t('Against the previous day'),
  week: () => t('Against the previous week'),
  month: () => t('Against the previous month'),
});

const toneOf = (percent) => ['error', 'muted', 'good'][Math.sign(percent) + 1];

const Change = ({ title, figures: { current, previous, changePercent }, format }) => {
  const [now, before] = [format(current), format(previous)];
  const change = formatChange(changePercent);
  const spoken =
    changePercent === null
      ? t('{title}: {now} against {before}, no percentage', { title, now, before })
      : t('{title}: {now} against {before}, {change}', { title, now, before, change });
  return (
    <View accessible role="group" aria-label={spoken}>
      <Row
        title={format(current)}
        subtitle={t('against {before}', { before })}
        right={
          <Text variant="figure" tone={toneOf(changePercent)}>
            {change}
          </Text>
        }
      />
    </View>
  );
};

const describeRanges = ({ current, previous }, period, zone) =>
  period === 'day'
    ? t('{day} until {time}, against {earlierDay} until {earlierTime}.', {
        day: formatDay(current.to, zone),
        time: formatClock(current.to, zone),
        earlierDay: formatDay(previous.to, zone),
        earlierTime: formatClock(previous.to, zone),
      })
    : t('{from} to {to}, against {earlierFrom} to {earlierTo}.', {
        from: formatDay(current.from, zone),
        to: formatDateTime(current.to, zone),
        earlierFrom: formatDay(previous.from, zone),
        earlierTo: formatDateTime(previous.to, zone),
      });

const Comparison = ({ statistics }) => {
  const { comparison, period, timezone } = statistics;

  return (
    <>
      <SectionHead icon="compare-horizontal" title={TITLES[period]} />
      <Card>
        <RowGroup>
          <Change title={t('Tickets')} figures={comparison.sold} format={formatTickets} />
          <Change
            title={t('Revenue')}
            figures={comparison.revenueCents}
            format={(cents) => formatMoney(cents, statistics)}
          />
        </RowGroup>
        <Text variant="caption" tone="muted">
          {describeRanges(comparison.ranges, period, timezone)}
        </Text>
      </Card>
    </>
  );
};

export default Comparison;
