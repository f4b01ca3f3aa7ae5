import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens a screen of any tab from anywhere, with that tab's first screen behind it. */
export const openInTab = (tab, screen, params) => {
  waiting = () =>
    navigationRef.navigate('Tabs', {
      screen: `${tab}Tab`,
      params: { screen, params, initial: false, pop: true },
    });
  if (navigationRef.isReady()) openWaitingScreen();
};

/** A notification can start the app, and then asks for its screen before there is a navigator. */
export const openWaitingScreen = () => {
  waiting?.();
  waiting = null;
};
