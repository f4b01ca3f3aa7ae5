import { Animated, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { useSpring } from '../components/useSpring';
import { colors, radius, space } from '../theme';

const TabButton = ({ title, icon, active, onPress }) => {
  const between = useSpring(active);
  const tone = active ? 'accent' : 'faint';
  return (
    <Touchable role="tab" aria-selected={active} label={title} onPress={onPress} style={styles.tab}>
      <Animated.View
        style={{ transform: [{ translateY: between(2, -1) }, { scale: between(1, 1.1) }] }}
      >
        <Icon name={icon} tone={tone} />
      </Animated.View>
      <Animated.View
        style={[styles.mark, { opacity: between(0, 1), transform: [{ scaleX: between(0.2, 1) }] }]}
      />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const open = (route, active) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!active) navigation.navigate(route.name);
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          active={index === state.index}
          onPress={() => open(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: space.xs },
  mark: { width: 18, height: 3, borderRadius: radius.round, backgroundColor: colors.accent },
});

export default TabBar;
