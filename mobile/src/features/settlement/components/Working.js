import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, inline, space } from '../../../theme';
import { workingOf } from '../wording';

/** How a balance was reached. */
const Working = ({ balance, money }) => (
  <View style={styles.lines}>
    {workingOf(balance, money).map(({ label, value, detail }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        accessibilityHint={detail}
      >
        <View style={styles.line}>
          <Text variant="label">{label}</Text>
          <Text variant="strong" align="right" style={styles.value}>
            {value}
          </Text>
        </View>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  line: { ...inline, flexWrap: 'wrap', columnGap: space.md },
  value: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});

export default Working;
