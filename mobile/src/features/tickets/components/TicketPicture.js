import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { QrCode, Text } from '../../../components';
import { colors, outline, radius, space } from '../../../theme';
import { typeLabel } from '../wording';

/** One ticket as its holder gets it. */
const TicketPicture = ({ ref, event, order, code, place }) => (
  <View ref={ref} collapsable={false} style={styles.page}>
    <View style={styles.ticket}>
      <View style={styles.head}>
        <Text variant="title" tone="onAccent">
          {event.name}
        </Text>
        <Text variant="strong" tone="onAccent">
          {formatDateTime(event.startsAt, event.timezone)}
        </Text>
        {!!event.venue && <Text tone="onAccent">{event.venue}</Text>}
      </View>
      <View style={styles.body}>
        <QrCode value={code} label={t('QR code of ticket {code}', { code })} />
        <Text selectable variant="title" align="center" style={styles.code}>
          {code}
        </Text>
      </View>
      <View style={styles.stub}>
        <View style={styles.holder}>
          {!!order.holderName && <Text variant="heading">{order.holderName}</Text>}
          <Text tone="muted">{typeLabel(order)}</Text>
        </View>
        {order.tickets.length > 1 && (
          <Text variant="label" tone="muted">{`${place}/${order.tickets.length}`}</Text>
        )}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    padding: space.sm,
    backgroundColor: colors.page,
  },
  ticket: { ...outline, overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.card },
  head: { padding: space.xl, backgroundColor: colors.accent },
  body: { gap: space.md, paddingVertical: space.xl },
  code: { letterSpacing: 3 },
  stub: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  holder: { flex: 1 },
});

export default TicketPicture;
