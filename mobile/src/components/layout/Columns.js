import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { space } from '../../theme';
import { Room, useRoom } from './room';

const NARROWEST_PAIR = 700;

/** Two groups of cards: side by side where there is room, and otherwise `left` above `right`. */
const Columns = ({ left, right }) => {
  const room = useRoom();
  const { fontScale } = useWindowDimensions();
  const paired = room >= NARROWEST_PAIR * Math.min(Math.max(fontScale, 1), 1.5);
  const column = [styles.stack, paired && styles.half];
  return (
    <Room value={paired ? (room + space.lg) / 2 : room}>
      <View style={paired ? styles.pair : styles.stack}>
        <View style={column}>{left}</View>
        <View style={column}>{right}</View>
      </View>
    </Room>
  );
};

const styles = StyleSheet.create({
  stack: { gap: space.md },
  pair: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1 },
});

export default Columns;
