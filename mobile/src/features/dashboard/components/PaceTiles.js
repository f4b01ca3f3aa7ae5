import { formatCount } from '@event-sales/core/money';
import { pace } from '@event-sales/core/pace';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Tile } from '../../../components';
import { space } from '../../../theme';
import { describe } from '../../../utils/measures';

const CAPTIONS = { last15Minutes: 'Last 15 min', lastHour: 'Last hour', today: 'Today' };
const NARROWEST_TILE = 88;

const PaceTiles = ({ event, now }) => {
  const { fontScale } = useWindowDimensions();
  const figures = pace(event, now);
  return (
    <View style={styles.tiles}>
      {Object.entries(CAPTIONS).map(([span, caption]) => (
        <Tile
          key={span}
          caption={caption}
          value={formatCount(figures[span].sold)}
          label={`${caption}: ${describe(figures[span], event)}`}
          style={{ minWidth: NARROWEST_TILE * fontScale }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default PaceTiles;
