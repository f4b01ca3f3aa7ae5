import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfileQuery } from '../api/profileApi';
import TabBar from './TabBar';
import { tabsFor } from './tabs';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

export const OWN_HEADERS = { headerShown: false };

const TabStack = ({ tab }) => (
  <Stack.Navigator initialRouteName={tab.name} screenOptions={OWN_HEADERS}>
    {tab.screens.map(({ name, component, options }) => (
      <Stack.Screen key={name} name={name} component={component} options={options} />
    ))}
  </Stack.Navigator>
);

const TabNavigator = () => {
  const { data: profile } = useProfileQuery();
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <TabBar {...props} />}>
      {tabsFor(profile).map((tab) => (
        <Tab.Screen key={tab.name} name={tab.route} options={{ title: tab.name, icon: tab.icon }}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
