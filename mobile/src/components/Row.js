import { StyleSheet, View } from 'react-native';

import { centered, colors, inline, radius, space } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Row = ({ icon, tone = 'accent', left, title, subtitle, right, chevron, ...press }) => {
  const content = (
    <>
      {left}
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={20} tone={tone} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" tone={tone === 'error' ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      {(chevron ?? !!press.onPress) && <Icon name="chevron-right" size={20} tone="muted" />}
    </>
  );
  return press.onPress ? (
    <Touchable style={styles.row} {...press}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: { ...inline, gap: space.md, minHeight: 56, paddingVertical: space.sm },
  disc: {
    ...centered,
    width: 38,
    height: 38,
    borderRadius: radius.round,
    backgroundColor: colors.sheet,
  },
  words: { flex: 1 },
});

export default Row;
