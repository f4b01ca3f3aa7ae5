import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import Text from './Text';

/** A few small `{ value, caption }` figures across a card. */
const FigureLine = ({ figures }) => (
  <View style={styles.line}>
    {figures.map(({ value, caption }) => (
      <View key={caption} style={styles.figure}>
        <Text variant="strong">{value}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { minWidth: '26%', flexGrow: 1 },
});

export default FigureLine;
