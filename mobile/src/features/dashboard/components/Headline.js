import { availability } from '@event-sales/core/availability';
import { CHANNELS } from '@event-sales/core/channels';
import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Pill, ProgressBar, Text } from '../../../components';
import { channelLooks, inline, space } from '../../../theme';
import { EventCover } from '../../events';
import Pulse from './Pulse';
import RevenueCard from './RevenueCard';
import TargetBar from './TargetBar';

const ALERT_TONES = { soldOut: 'accent', oversold: 'error' };
const POSTER_SIZE = 64;

const Seats = ({ event: { channels, sold, capacity, target } }) => {
  // Offline, the totals may be all that is known of an event.
  const parts = channels && CHANNELS.map((tone) => ({ tone, value: channels[tone].sold }));
  if (parts?.reduce((total, { value }) => total + value, 0) !== sold) {
    return <ProgressBar height={10} max={capacity} value={sold} />;
  }
  const byChannel = parts.map(
    ({ tone, value }) => `${channelLooks[tone].label} ${formatCount(value)}`,
  );
  return (
    <TargetBar
      height={10}
      max={Math.max(capacity, sold)}
      target={target?.measure === 'sold' ? target.amount : undefined}
      parts={parts}
      label={t('Seats by channel: {channels}', { channels: byChannel.join(', ') })}
    />
  );
};

const Headline = ({ view: { event, isLive, isFinal }, children }) => {
  const { state, label } = availability(event);
  const { id, status, imagePaths, target, sold, capacity, revenueCents } = event;
  const rest = event.ownSales
    ? t('{sold, plural, other {sold by you}} · capacity {capacity, number}', { sold, capacity })
    : t('/ {capacity, number} sold', { capacity });

  return (
    <RevenueCard
      figures={event}
      isLive={isLive}
      isFinal={isFinal}
      picture={
        imagePaths?.length > 0 && (
          <EventCover id={id} status={status} path={imagePaths[0]} size={POSTER_SIZE} />
        )
      }
    >
      {target?.measure === 'revenueCents' && (
        <TargetBar
          height={4}
          tone="good"
          value={revenueCents}
          max={revenueCents}
          target={target.amount}
          label={t('{amount} of a target of {target}', {
            amount: formatMoney(revenueCents, event),
            target: formatMoney(target.amount, event),
          })}
        />
      )}
      <View style={styles.line}>
        <View
          accessible
          role="group"
          aria-label={
            event.ownSales
              ? `${formatCount(sold)} ${rest}`
              : t('{sold, number} of {capacity, number} sold', { sold, capacity })
          }
          style={styles.sold}
        >
          <Pulse value={sold}>
            <Text variant="figure">{formatCount(sold)}</Text>
          </Pulse>
          <Text variant="detail" tone="muted">
            {rest}
          </Text>
        </View>
        {state === 'available' && !isFinal && (
          <Text variant="detail" tone="muted">
            {label}
          </Text>
        )}
        {state in ALERT_TONES && <Pill solid label={label} tone={ALERT_TONES[state]} />}
      </View>
      <Seats event={event} />
      {children}
    </RevenueCard>
  );
};

const styles = StyleSheet.create({
  line: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  sold: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: space.xs,
  },
});

export default Headline;
