import { StyleSheet, View } from 'react-native';

import { radius, space, tint } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ICONS = { error: 'alert-circle', warning: 'alert', good: 'check-circle' };

const Notice = ({ tone = 'accent', icon = ICONS[tone] ?? 'information', children }) => (
  <View
    accessible
    role={tone === 'error' ? 'alert' : 'status'}
    aria-live="polite"
    style={[styles.notice, { backgroundColor: tint(tone, 0.1), borderColor: tint(tone, 0.3) }]}
  >
    <Icon name={icon} size={20} tone={tone} />
    <Text variant="detail" style={styles.words}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});

export default Notice;
