import { t } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { TEAM_CHANNELS } from '@event-sales/core/ranking';
import { formatAgo } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { Avatar, ProgressBar, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { describe } from '../../../utils/measures';
import { shownName } from '../../../utils/people';

const lastSale = ({ lastSoldAt }, { event, now }) =>
  lastSoldAt
    ? t('Last sale: {time}', { time: formatAgo(lastSoldAt, event.timezone, now) })
    : t('Nothing sold');

/** A person's place in the whole team, or with a `channel` in that one. `best` fills the bar. */
const RankedSeller = ({ seller, view, channel, measure, best }) => {
  const person = shownName(seller.name);
  const name = seller.rank ? `${seller.rank}. ${person}` : person;
  const notes = [
    seller.email,
    seller.active === false && t('Deactivated'),
    !channel && lastSale(seller, view),
  ].filter(Boolean);
  const [tickets, revenue] = [
    formatTickets(seller.sold),
    formatMoney(seller.revenueCents, view.event),
  ];
  const [main, other] = measure === 'sold' ? [tickets, revenue] : [revenue, tickets];
  const parts = channel
    ? [{ tone: channel, value: seller[measure] }]
    : TEAM_CHANNELS.map((tone) => ({ tone, value: seller.channels[tone][measure] }));
  return (
    <View
      accessible
      role="group"
      aria-label={[`${name}: ${describe(seller, view.event)}`, ...notes].join('. ')}
      style={styles.row}
    >
      <Avatar name={person} photoPath={seller.photoPath} size={32} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="label" style={styles.wide}>
            {name}
          </Text>
          <Text variant="label">{main}</Text>
        </View>
        <ProgressBar parts={parts} max={best} />
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.wide}>
            {notes.join(' · ')}
          </Text>
          {channel !== 'guest' && (
            <Text variant="caption" tone="muted">
              {other}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...inline, gap: space.md },
  body: { flex: 1, gap: space.xs },
  line: { ...inline, flexWrap: 'wrap', columnGap: space.sm },
  wide: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});

export default RankedSeller;
