import { StyleSheet, View } from 'react-native';

import { centered, inline, radius, space, tint } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** With an icon it heads a card; without one it is the small capitals over a group of rows. */
const SectionHead = ({ title, icon, children }) => (
  <View style={styles.head}>
    {icon && (
      <View style={styles.chip}>
        <Icon name={icon} size={18} tone="accent" />
      </View>
    )}
    <Text
      role="heading"
      aria-level={2}
      variant={icon ? 'strong' : 'overline'}
      tone={icon ? 'text' : 'muted'}
      style={styles.title}
    >
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  head: { ...inline, flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  chip: {
    ...centered,
    width: 30,
    height: 30,
    borderRadius: radius.sm,
    backgroundColor: tint('accent', 0.1),
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default SectionHead;
