import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { useProfileQuery } from '../api/profileApi';
import { useWide } from '../services/panes';
import { withLanguage } from '../utils/language';
import { withinBoundary } from './boundaries';
import { createPaneNavigator } from './createPaneNavigator';
import TabBar from './TabBar';
import { tabsFor } from './tabs';

const Tab = createBottomTabNavigator();
const Stack = createPaneNavigator();

// From iOS 26 the back swipe would start anywhere, and take the drag along a chart.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const TabStack = ({ tab }) => (
  <Stack.Navigator
    initialRouteName={tab.name}
    screenOptions={STACK_OPTIONS}
    screenLayout={withinBoundary}
  >
    {tab.screens.map(({ name, component, options }) => (
      <Stack.Screen key={name} name={name} component={component} options={options} />
    ))}
  </Stack.Navigator>
);

const optionsOf =
  (tab) =>
  ({ route }) => {
    const open = tab.screens.find(({ name }) => name === getFocusedRouteNameFromRoute(route));
    return { title: tab.title(), icon: tab.icon, fullScreen: open?.options?.fullScreen };
  };

const TabNavigator = () => {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  const { data: profile } = useProfileQuery();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabsFor(profile).map((tab) => (
        <Tab.Screen key={tab.name} name={tab.route} options={optionsOf(tab)}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default withLanguage(TabNavigator);
