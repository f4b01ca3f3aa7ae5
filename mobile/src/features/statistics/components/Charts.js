import { salesAreOver } from '@event-sales/core/availability';
import { t, worded } from '@event-sales/core/language';

import { Columns, EmptyState, SectionHead, Text } from '../../../components';
import Buyers from './Buyers';
import Comparison from './Comparison';
import SalesBars from './SalesBars';

const NOTHING_LEFT = worded({
  title: () => t('Nothing remains sold'),
  message: () => t('Every ticket was refunded, voided or withdrawn, so there is nothing to chart.'),
});
const NEVER_SOLD = worded({
  title: () => t('No sales'),
  message: () => t('Sales are over, with nothing to chart. You can choose another event.'),
});
const NOT_YET = worded({
  title: () => t('No sales yet'),
  message: () =>
    t('Charts appear here with the first sale. Meanwhile you can choose another event.'),
});

const whyEmpty = (statistics) => {
  if (statistics.hasSold) return NOTHING_LEFT;
  return salesAreOver(statistics) ? NEVER_SOLD : NOT_YET;
};

const Charts = ({ statistics, onPage, onOpenChannel }) =>
  statistics.bars.length === 0 ? (
    <EmptyState icon="chart-bar" {...whyEmpty(statistics)} />
  ) : (
    <>
      <Text variant="caption" tone="muted" align="center">
        {t('Days and hours are in {zone} time.', {
          zone: statistics.timezone.replaceAll('_', ' '),
        })}
      </Text>
      <Columns
        left={<SalesBars statistics={statistics} onPage={onPage} />}
        right={<Comparison statistics={statistics} />}
      />
      <SectionHead title={t('All time')} />
      <Text variant="caption" tone="muted">
        {t('The figures below count every sale, whichever period is chosen.')}
      </Text>
      <Buyers statistics={statistics} onOpenChannel={onOpenChannel} />
    </>
  );

export default Charts;
