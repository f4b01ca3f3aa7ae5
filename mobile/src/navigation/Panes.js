import { NavigationProvider, useIsFocused } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon } from '../components';
import { Room } from '../components/layout/room';
import { screens } from '../features';
import { Pane, hasLargeScreen, useWide } from '../services/panes';
import { centered, colors, size } from '../theme';

/** About a phone's width, and more for large text while that leaves the other pane the larger. */
const listWidthIn = (width, fontScale) => {
  const usual = Math.min(400, Math.max(360, width * 0.27));
  return Math.round(Math.min(usual * Math.max(1, fontScale), Math.max(usual, width * 0.4)));
};

/** True from the first time that `condition` is. */
const useEver = (condition) => {
  const [was, setWas] = useState(condition);
  if (condition && !was) setWas(true);
  return was || condition;
};

/** What the first screen shows beside itself until something is chosen: its `beside` option. */
const Unchosen = ({ beside, route, navigation }) => {
  if (!beside)
    return (
      <View style={[styles.fill, centered]}>
        <Icon name="chart-box-outline" size={96} tone="track" />
      </View>
    );
  const { name, params } = beside;
  const { component: Component } = screens.find((screen) => screen.name === name);
  // It borrows the first screen's route, which is therefore where its `setParams` go.
  const own = { ...route, params: { ...route.params, ...params } };
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <Component key={JSON.stringify(params)} route={own} navigation={navigation} />
    </NavigationProvider>
  );
};

/**
 * Draws a stack, with its first screen in a pane of its own on a large screen. That pane stays
 * mounted in a narrow window too, so turning a tablet or resizing a window loses nothing.
 */
const Panes = ({ descriptors, ...stack }) => {
  const { width, fontScale } = useWindowDimensions();
  const listWidth = listWidthIn(width, fontScale);
  const wide = useWide();
  const wasWide = useEver(wide);
  const isApart = useEver(hasLargeScreen());
  const isTabOpen = useIsFocused();

  const { routes } = stack.state;
  const [first, second] = routes;
  const list = descriptors[first.key];
  const { beside } = list.options;
  const isSplit = wide && !descriptors[routes.at(-1).key].options.fullScreen;
  const [showsList, showsStack] = [isSplit || !second, isSplit || !!second || !isApart];

  const open = second ?? beside;
  const listPane = useMemo(
    () => (isSplit && isTabOpen ? { beside: open ?? {} } : {}),
    [isSplit, isTabOpen, open],
  );
  const topKey = isSplit && second?.name === beside?.name ? second?.key : undefined;
  const stackPane = useMemo(() => ({ topKey }), [topKey]);
  const inItsPlace = useMemo(
    () => ({
      ...list,
      render: () =>
        wasWide && <Unchosen beside={beside} route={list.route} navigation={list.navigation} />,
    }),
    [list, beside, wasWide],
  );

  return (
    <View style={styles.panes}>
      {isApart && (
        <View
          aria-hidden={!showsList}
          collapsable={false}
          style={[
            isSplit ? [styles.list, { width: listWidth }] : styles.fill,
            !showsList && styles.hidden,
          ]}
        >
          <Room value={isSplit ? listWidth : width}>
            <Pane value={listPane}>{list.render()}</Pane>
          </Room>
        </View>
      )}
      <View
        aria-hidden={!showsStack}
        collapsable={false}
        style={[styles.fill, !showsStack && styles.hidden]}
      >
        <Room value={isSplit ? width - size.rail - listWidth : width}>
          <Pane value={stackPane}>
            <NativeStackView
              {...stack}
              descriptors={isApart ? { ...descriptors, [first.key]: inItsPlace } : descriptors}
            />
          </Pane>
        </Room>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { borderRightWidth: 1, borderRightColor: colors.border },
  // A native view that is not displayed forgets how far it was scrolled.
  hidden: Platform.select({
    web: { display: 'none' },
    default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  }),
});

export default Panes;
