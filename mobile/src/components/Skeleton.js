import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import Shimmer from './Shimmer';

/** Each entry of `blocks` is a block's height, or a list of heights for blocks side by side. */
const Skeleton = ({ blocks = [96, 96, 96] }) => (
  <View accessible role="progressbar" aria-label={t('Loading')}>
    <Shimmer>
      <View style={styles.column}>
        {blocks.map((line, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {[line].flat().map((height, index) => (
              <View key={index} style={{ ...block, height }} />
            ))}
          </View>
        ))}
      </View>
    </Shimmer>
  </View>
);

const block = { flex: 1, borderRadius: radius.md, backgroundColor: colors.raised };

const styles = StyleSheet.create({
  column: { gap: space.md },
  line: { flexDirection: 'row', gap: space.md },
});

export default Skeleton;
