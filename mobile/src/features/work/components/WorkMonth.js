import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatMonth } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { FigureLine, SectionHead } from '../../../components';
import { space } from '../../../theme';
import ChannelMix from './ChannelMix';

const WorkMonth = ({ month, money }) => (
  <View style={styles.month}>
    <SectionHead icon="calendar-month" title={formatMonth(month.month)} />
    {/* A month's only event says the same. */}
    {month.events.length > 1 && (
      <>
        <FigureLine figures={figuresOf(month, money)} />
        <ChannelMix figures={month} />
      </>
    )}
  </View>
);

export const figuresOf = ({ sold, revenueCents, commissionCents }, money) => [
  { caption: t('Tickets'), value: formatCount(sold) },
  { caption: t('Revenue'), value: formatMoney(revenueCents, money) },
  { caption: t('Commission'), value: formatMoney(commissionCents, money) },
];

const styles = StyleSheet.create({
  month: { gap: space.md },
});

export default WorkMonth;
