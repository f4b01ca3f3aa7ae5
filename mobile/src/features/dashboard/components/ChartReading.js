import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, inline, space } from '../../../theme';

/** One series at the chart's cursor: when, and its figures. The `quiet` one is the dashed line. */
const ChartReading = ({ when, figures, quiet }) =>
  quiet ? (
    <View style={styles.quiet}>
      <View style={styles.dash} />
      <View style={styles.dash} />
      <Text variant="caption" tone="muted" style={styles.words}>
        {`${when}: ${figures}`}
      </Text>
    </View>
  ) : (
    <View>
      <Text variant="caption" tone="muted">
        {when}
      </Text>
      <Text variant="strong">{figures}</Text>
    </View>
  );

const styles = StyleSheet.create({
  quiet: { ...inline, gap: 3 },
  dash: { width: 5, height: 2, backgroundColor: colors.faint },
  words: { flex: 1, marginLeft: space.xs },
});

export default ChartReading;
