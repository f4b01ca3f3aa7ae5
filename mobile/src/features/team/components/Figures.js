import { formatCount, formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { space } from '../../../theme';

const Figure = ({ value, caption }) => (
  <View style={styles.figure}>
    <Text variant="strong">{value}</Text>
    <Text variant="caption" tone="muted">
      {caption}
    </Text>
  </View>
);

/** Sold, revenue and generated in a line. With a quota, the last reads "2 of 5". */
const Figures = ({ of: { sold, revenueCents, generated }, currency, quota = null }) => (
  <View style={styles.line}>
    <Figure value={formatCount(sold)} caption="Sold" />
    <Figure value={formatMoney(revenueCents, currency)} caption="Revenue" />
    <Figure
      value={formatCount(generated) + (quota === null ? '' : ` of ${formatCount(quota)}`)}
      caption="Generated + guests"
    />
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { minWidth: '22%', flexGrow: 1 },
});

export default Figures;
