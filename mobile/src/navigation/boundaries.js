import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { EmptyState, Screen } from '../components';
import { refetchCache } from '../sync';

const Crash = ({ resetErrorBoundary }) => {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  // If a cached reply is the cause, the screen would fail again before it could ask for a new one.
  const retry = async () => {
    setBusy(true);
    await dispatch(refetchCache());
    setBusy(false);
    resetErrorBoundary();
  };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('This screen stopped working')}
      message={t('Sales and everything already saved are safe.')}
      action={{ label: t('Try again'), icon: 'refresh', busy, onPress: retry }}
    />
  );
};

const CrashedScreen = (props) => (
  <Screen title={t('Something went wrong')}>
    <Crash {...props} />
  </Screen>
);

/** A navigator's `screenLayout`: one screen's crash leaves Back and the tabs working. */
export const withinBoundary = ({ route, children }) => (
  <ErrorBoundary FallbackComponent={CrashedScreen} resetKeys={[route.params]}>
    {children}
  </ErrorBoundary>
);

const CrashedApp = (props) => (
  <View style={styles.whole}>
    <Crash {...props} />
  </View>
);

/** For a crash outside any screen. */
export const AppBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashedApp}>{children}</ErrorBoundary>
);

const styles = StyleSheet.create({ whole: { flex: 1, justifyContent: 'center' } });
