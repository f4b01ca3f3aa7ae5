import { outerScreens, tabs } from './tabs';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linkConfig = {
  screens: {
    ...pathsOf(outerScreens),
    Tabs: {
      screens: Object.fromEntries(
        tabs.map((tab) => [
          tab.route,
          { initialRouteName: tab.name, screens: pathsOf(tab.screens) },
        ]),
      ),
    },
  },
};
