import { sum } from '@event-sales/core/figures';
import { t } from '@event-sales/core/language';
import { formatCount } from '@event-sales/core/money';
import { pace } from '@event-sales/core/pace';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Tile } from '../../../components';
import { space } from '../../../theme';
import { describe } from '../../../utils/measures';
import { knownChannels, labelOf } from '../ranges';

const NARROWEST_PAIR = 168;

const PaceTiles = ({ view }) => {
  const { fontScale } = useWindowDimensions();
  const { event, now, isCurrent } = view;
  const lastDay = knownChannels(view, 'last24Hours');
  const spans = isCurrent
    ? { ...pace(event, now), last24Hours: lastDay && sum(Object.values(lastDay)) }
    : {};
  const tileOf = (span, caption = labelOf(span)) => (
    <Tile
      caption={caption}
      value={spans[span] ? formatCount(spans[span].sold) : '—'}
      label={`${caption}: ${spans[span] ? describe(spans[span], event) : t('not known')}`}
      style={styles.tile}
    />
  );
  const pair = [styles.pair, { minWidth: NARROWEST_PAIR * Math.min(fontScale, 1.6) }];
  return (
    <View style={styles.tiles}>
      <View style={pair}>
        {tileOf('last15Minutes', t('Last 15 min'))}
        {tileOf('lastHour')}
      </View>
      <View style={pair}>
        {tileOf('today')}
        {tileOf('last24Hours')}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pair: { flex: 1, flexDirection: 'row', gap: space.sm },
  tile: { paddingLeft: 10, paddingRight: space.xs },
});

export default PaceTiles;
