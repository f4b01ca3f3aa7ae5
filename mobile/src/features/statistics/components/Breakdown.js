import { formatCount, formatRate, formatTickets } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, SectionHead, Text } from '../../../components';
import { inline, space } from '../../../theme';

const Line = ({ label, icon, sold, share, total }) => {
  const percentage = share === undefined ? '' : formatRate(share);
  const spoken = [`${label}: ${formatTickets(sold)}`, percentage].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={spoken} style={styles.line}>
      <View style={styles.words}>
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {!!percentage && (
          <Text variant="caption" tone="muted">
            {percentage}
          </Text>
        )}
        <Text variant="label">{formatCount(sold)}</Text>
      </View>
      <ProgressBar value={sold} max={total} />
    </View>
  );
};

/** Tickets by some trait: `rows` are `{ label, sold, icon?, share? }`. */
const Breakdown = ({ icon, title, rows, total, note }) => (
  <>
    <SectionHead icon={icon} title={title} />
    <Card>
      {rows.map((row) => (
        <Line key={row.label} total={total} {...row} />
      ))}
      {!!note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  </>
);

const styles = StyleSheet.create({
  line: { gap: space.xs },
  words: { ...inline, gap: space.sm },
  label: { flex: 1 },
});

export default Breakdown;
