import { StyleSheet, View } from 'react-native';

import { inline, space } from '../../theme';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

/** A name, a note and a figure over a bar, which takes the remaining props. */
const BarRow = ({ name, note, figure, label, ...bar }) => (
  <View accessible role="group" aria-label={label} style={styles.row}>
    <View style={styles.line}>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
      <Text variant="label">{figure}</Text>
    </View>
    <ProgressBar {...bar} />
  </View>
);

const styles = StyleSheet.create({
  row: { gap: space.xs },
  line: { ...inline, flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});

export default BarRow;
