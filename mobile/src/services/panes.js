import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

import { size } from '../theme';

/** A tablet or a computer. A phone on its side is as wide as one, but too low for its layout. */
export const hasLargeScreen = () => {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= size.largeScreen;
};

export const isWide = ({ width } = Dimensions.get('window')) =>
  width >= size.wide && hasLargeScreen();

export const useWide = () => isWide(useWindowDimensions());

/**
 * Set only where a tab's first screen stands beside the others. That screen gets `beside`, the
 * `{ name, params }` that it has open. The others get `topKey`, a route that needs no Back.
 */
export const Pane = createContext({});

export const usePane = () => useContext(Pane);

/** Whether the person can see this screen: it has the focus, or stands beside the one that has. */
export const useIsShown = () => {
  const { beside } = usePane();
  return useIsFocused() || !!beside;
};
