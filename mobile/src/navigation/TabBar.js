import { Animated, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { useSpring } from '../components/useSpring';
import { colors, radius, size, space } from '../theme';

const TabButton = ({ title, icon, active, onPress, style }) => {
  const between = useSpring(active);
  const tone = active ? 'accent' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={title}
      onPress={onPress}
      style={[styles.tab, style]}
    >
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
  const { tabBarPosition, fullScreen } = descriptors[state.routes[state.index].key].options;
  if (fullScreen) return null;
  const isRail = tabBarPosition === 'left';
  const look = isRail
    ? [styles.rail, { paddingTop: insets.top + space.sm }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }];
  return (
    <View role="tablist" aria-orientation={isRail ? 'vertical' : 'horizontal'} style={look}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          active={index === state.index}
          style={!isRail && styles.shared}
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
  rail: {
    width: size.rail,
    gap: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  shared: { flex: 1 },
  tab: { alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: space.xs },
  mark: { width: 18, height: 3, borderRadius: radius.round, backgroundColor: colors.accent },
});

export default TabBar;
