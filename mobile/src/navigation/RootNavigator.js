import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { signedInComponents } from '../features';
import { navigationRef, openWaitingScreen } from '../services/navigation';
import { selectSignedIn } from '../store/sessionSlice';
import { navigationTheme } from '../theme/libraryThemes';
import { withinBoundary } from './boundaries';
import { linking } from './linking';
import TabNavigator, { STACK_OPTIONS } from './TabNavigator';
import { outerScreens } from './tabs';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Event Sales' };

const RootNavigator = () => {
  const signedIn = useSelector(selectSignedIn);
  // A new key closes every screen when a session starts or ends, link screens included.
  const sessionKey = useSelector(({ session }) => (signedIn ? session.owner.userId : 'nobody'));
  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        onReady={openWaitingScreen}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withinBoundary}>
          <Stack.Group navigationKey={sessionKey}>
            {signedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
            {outerScreens
              .filter(({ anyone }) => anyone || !signedIn)
              .map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      {signedIn &&
        signedInComponents.map((Component, index) => <Component key={`${sessionKey}${index}`} />)}
    </>
  );
};

export default RootNavigator;
