import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { KeyboardProvider } from './src/components/keyboard';
import OverlayHost from './src/components/overlays/OverlayHost';
import { PaperTheme } from './src/components/paper';
import { features } from './src/features';
import { AppBoundary } from './src/navigation/boundaries';
import RootNavigator from './src/navigation/RootNavigator';
import { useChosenLanguage } from './src/navigation/useChosenLanguage';
import { createAppStore } from './src/store';
import { watchConnection } from './src/sync';
import { colors } from './src/theme';

const Screens = () =>
  useChosenLanguage() && (
    <>
      <RootNavigator />
      <OverlayHost />
    </>
  );

const App = () => {
  const [app] = useState(() => createAppStore(features));
  useEffect(() => watchConnection(app), [app]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <Provider store={app.store}>
        <PersistGate persistor={app.persistor}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperTheme>
                <AppBoundary>
                  <Screens />
                </AppBoundary>
              </PaperTheme>
            </KeyboardProvider>
          </SafeAreaProvider>
        </PersistGate>
      </Provider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
