import { availability } from '@event-sales/core/availability';
import { earlierChannels } from '@event-sales/core/comparison';
import { sum } from '@event-sales/core/figures';
import { t, worded } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';
import { formatDateTime, formatDay } from '@event-sales/core/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  Icon,
  LeadMark,
  Pill,
  ProgressBar,
  Text,
  eventState,
  useIsOpenBeside,
  useRoom,
} from '../../../components';
import { inline, space } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { bySign } from '../../../utils/leads';
import { joined } from '../../../utils/lists';
import { describePriceChange } from '../wording';
import EventCover from './EventCover';

const NARROW_WIDTH = 370;
// With less room than this, the status goes under the name.
const NAME_WIDTH = 110;

const ON_SALE = worded({ label: () => t('On sale'), tone: 'good' });
const FULL_TONES = { soldOut: 'accent', oversold: 'warning' };

const badgeOf = (event) => {
  const { state, label } = availability(event);
  const tone = event.status === 'on_sale' && FULL_TONES[state];
  return tone ? { label, tone } : (eventState(event) ?? ON_SALE);
};

const leadOf = ({ earlier, ...event }, now) => {
  const channels = earlier && earlierChannels(earlier, event, now);
  if (!channels || ['draft', 'cancelled'].includes(event.status)) return null;
  const difference = event.sold - sum(Object.values(channels)).sold;
  const gap = formatCount(Math.abs(difference));
  const day = formatDay(earlier.startsAt, earlier.timezone, now);
  const sentences = [
    t('{gap} behind {day}', { gap, day }),
    t('Level with {day}', { day }),
    t('{gap} ahead of {day}', { gap, day }),
  ];
  return { difference, words: bySign(difference, sentences) };
};

const EventRow = ({ event, now, followed, showOrganization }) => {
  const navigation = useNavigation();
  const isOpen = useIsOpenBeside('eventId', event.id);
  const width = useRoom();
  const { fontScale } = useWindowDimensions();
  const badge = badgeOf(event);
  const place = showOrganization ? event.organizationName : event.venue;
  const when = joined(formatDateTime(event.startsAt, event.timezone), place);
  const revenue = formatMoney(event.revenueCents, event);
  const sold = event.ownSales
    ? t('Your sales: {figures}', { figures: formatTickets(event.sold) })
    : t('{sold, number} of {capacity, number} sold', {
        sold: event.sold,
        capacity: event.capacity,
      });
  const lead = leadOf(event, now);
  const nextPrice = event.nextPriceChange && describePriceChange(event.nextPriceChange, event, now);
  const spoken = [event.name, followed && t('followed'), badge.label, when, sold, revenue];
  return (
    <Card
      stripe={badge.tone}
      current={isOpen}
      label={[...spoken, lead?.words, nextPrice].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Dashboard', { eventId: event.id })}
      style={styles.card}
    >
      <EventCover
        id={event.id}
        status={event.status}
        path={event.imagePaths?.[0]}
        size={width / fontScale < NARROW_WIDTH ? 56 : 80}
      />
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={[styles.name, { minWidth: NAME_WIDTH * Math.min(fontScale, 1.8) }]}>
            <Text variant="strong" numberOfLines={2} style={styles.shrink}>
              {event.name}
            </Text>
            {followed && <Icon name="bell-ring" size={16} tone="accent" />}
          </View>
          <Pill label={badge.label} tone={badge.tone} />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {when}
        </Text>
        <View style={styles.line}>
          {event.ownSales ? (
            <Text variant="label">{sold}</Text>
          ) : (
            <Text variant="label">
              {formatCount(event.sold)}
              <Text variant="detail" tone="muted">{`/${formatCount(event.capacity)}`}</Text>
            </Text>
          )}
          <Text variant="label">{revenue}</Text>
        </View>
        {!event.ownSales && <ProgressBar value={event.sold} max={event.capacity} />}
        {lead && <LeadMark {...lead} />}
        {!!nextPrice && (
          <View style={styles.note}>
            <Icon name="tag" size={14} tone="muted" />
            <Text variant="caption" tone="muted" style={styles.shrink}>
              {nextPrice}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...inline, padding: space.sm, paddingRight: space.md },
  body: { flex: 1, gap: 3 },
  line: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { ...inline, flex: 1, gap: space.xs },
  note: { ...inline, gap: 3 },
  shrink: { flexShrink: 1 },
});

export default memo(withLanguage(EventRow));
