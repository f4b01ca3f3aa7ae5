import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components';
import { colors, radius } from '../../../theme';

const MARK_WIDTH = 5;

/** A ProgressBar with a mark at `target`, if there is one. */
const TargetBar = ({ target = 0, max, ...bar }) => {
  const whole = Math.max(max, target);
  return (
    <View>
      <ProgressBar max={whole} {...bar} />
      {target > 0 && <View style={[styles.mark, { left: `${(target / whole) * 100}%` }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: MARK_WIDTH,
    marginLeft: -MARK_WIDTH / 2,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.good,
  },
});

export default TargetBar;
