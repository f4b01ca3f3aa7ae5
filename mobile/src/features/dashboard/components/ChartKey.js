import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { inline, space } from '../../../theme';

/** What a chart's colours or marks stand for: `entries` are `{ icon, tone, words }`. */
const ChartKey = ({ entries }) =>
  entries.length > 0 && (
    <View style={styles.key}>
      {entries.map(({ icon, tone = 'muted', words }, place) => (
        <View key={place} style={styles.entry}>
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="caption" tone="muted" style={styles.shrink}>
            {words}
          </Text>
        </View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  key: { ...inline, flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs, marginTop: space.xs },
  entry: { ...inline, gap: space.xs, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});

export default ChartKey;
