import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import OverlayHost from '../../src/components/overlays/OverlayHost';
import { features } from '../../src/features';
import { createAppStore } from '../../src/store';

const Stack = createNativeStackNavigator();

/** Draws one component as a screen, with the real store and overlays and no server. */
export const renderScreen = async (Component, params) => {
  const { store, persistor } = createAppStore(features);
  persistor.pause();
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" component={Component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
      <OverlayHost />
    </Provider>,
  );
  await act(async () => {});
  return { store };
};
