import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { itemsOf } from '../../../api/paging';
import {
  Button,
  Card,
  CopyableCode,
  eventState,
  EventStatePill,
  ProgressBar,
  QueryView,
  SectionHead,
  Text,
} from '../../../components';
import { openInTab } from '../../../services/navigation';
import { usePolling } from '../../../sync';
import { inline, space } from '../../../theme';
import { WorkRow } from '../../work';
import { useMyEventsInfiniteQuery } from '../accountApi';

const quotaWords = (event) => {
  const { generated, quotaInForce } = event;
  if (salesAreOver(event)) return t('{count, number} generated', { count: generated });
  if (quotaInForce === null) return t('{count, number} generated · no limit', { count: generated });
  return t('{generated, number} of {quota, number} generated · {left, number} left', {
    generated,
    quota: quotaInForce,
    left: Math.max(quotaInForce - generated, 0),
  });
};

const EventCard = ({ event, money }) => {
  const { eventId, quotaInForce } = event;
  return (
    <Card
      stripe={eventState(event)?.tone ?? 'accent'}
      onPress={() => openInTab('Events', 'Dashboard', { eventId })}
      style={styles.event}
    >
      <View>
        <View style={inline}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {event.name}
          </Text>
          <EventStatePill event={event} />
        </View>
        <Text variant="caption" tone="muted">
          {formatDateTime(event.startsAt, event.timezone)}
        </Text>
      </View>
      <Text variant="label">
        {t('{count, number} sold · {amount}', {
          count: event.sold,
          amount: formatMoney(event.revenueCents, money),
        })}
      </Text>
      {quotaInForce !== null && !salesAreOver(event) && (
        <ProgressBar value={event.generated} max={quotaInForce} />
      )}
      <Text variant="caption" tone="muted">
        {quotaWords(event)}
      </Text>
    </Card>
  );
};

const SellerFigures = ({ membership }) => {
  const events = useMyEventsInfiniteQuery(membership.id, usePolling());
  return (
    <>
      <WorkRow membership={membership} />
      <SectionHead icon="link-variant" title={t('Your seller code')} />
      <CopyableCode name={t('seller code')} code={membership.sellerCode} />
      <Text variant="caption" tone="muted">
        {t('Shop sales that carry this code count as yours, and use none of your quota.')}
      </Text>
      <SectionHead icon="calendar-star" title={t('Your events')} />
      <QueryView query={events} skeleton={[112, 112]}>
        {(data) =>
          itemsOf(data).length > 0 ? (
            itemsOf(data).map((event) => (
              <EventCard key={event.eventId} event={event} money={membership} />
            ))
          ) : (
            <Text variant="detail" tone="muted">
              {t('No events yet. Ask your organizer to assign you to one.')}
            </Text>
          )
        }
      </QueryView>
      {events.hasNextPage && (
        <Button
          kind="quiet"
          label={t('Show more')}
          busy={events.isFetchingNextPage}
          onPress={() => events.fetchNextPage()}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
  event: { gap: space.sm },
});

export default SellerFigures;
