import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../../components';
import Pulse from '../Pulse';
import { WallText, useWall } from './WallText';

// The size, times the number of characters, at which a figure fills the column.
const FULL_LINE = 72;

const fitted = (text, units) => Math.min(units, FULL_LINE / text.length);

const WallHeadline = ({ event, figures: { sold, outOf, seats, lead }, showsMoney }) => {
  const { unit } = useWall();
  const revenue = formatMoney(event.revenueCents, event);
  return (
    <View style={{ gap: 1.4 * unit }}>
      <View accessible role="group" aria-label={`${sold} ${outOf}`} style={styles.start}>
        <Pulse value={event.sold}>
          <WallText variant="hero" units={fitted(sold, showsMoney ? 11 : 14)}>
            {sold}
          </WallText>
        </Pulse>
        <WallText tone="muted" units={2.4}>
          {outOf}
        </WallText>
      </View>
      <ProgressBar height={1.4 * unit} {...seats} />
      {lead && (
        <WallText variant="strong" tone={lead.tone} units={1.8}>
          {lead.words}
        </WallText>
      )}
      {showsMoney && (
        <View accessible role="group" aria-label={t('Revenue: {amount}', { amount: revenue })}>
          <WallText variant="hero" tone="accent" units={fitted(revenue, 5)}>
            {revenue}
          </WallText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ start: { alignItems: 'flex-start' } });

export default WallHeadline;
