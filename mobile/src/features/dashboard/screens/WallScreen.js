import { t } from '@event-sales/core/language';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen } from '../../../components';
import { KeepAwake, hidesMoney } from '../../../services/display';
import { enterFullScreen } from '../../../services/fullScreen';
import { hideToasts } from '../../../services/overlays';
import { withLiveDashboard } from '../../../sync';
import { space } from '../../../theme';
import EventView from '../components/EventView';
import Wall from '../components/wall/Wall';

/** The choice to show money is in the address, so a wall that reloads comes back as it was. */
const WallScreen = ({ route, navigation, eventQuery }) => {
  const showsMoney = route.params.money === 'shown';
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useFocusEffect(enterFullScreen);
  useFocusEffect(
    useCallback(() => {
      hidesMoney.set(!showsMoney);
      hideToasts();
      return () => hidesMoney.set(false);
    }, [showsMoney]),
  );

  const leave = (
    <IconButton
      kind="raised"
      icon="close"
      label={t('Leave the wall view')}
      onPress={() => navigation.goBack()}
    />
  );
  const controls = (
    <>
      <IconButton
        kind="raised"
        icon={showsMoney ? 'cash-off' : 'cash'}
        label={showsMoney ? t('Hide money') : t('Show money')}
        onPress={() => navigation.setParams({ money: showsMoney ? undefined : 'shown' })}
      />
      {leave}
    </>
  );
  return (
    <Screen inPublic scroll={false}>
      {isFocused && <KeepAwake />}
      <View style={[styles.wall, { paddingBottom: bottom }]}>
        {!eventQuery.currentData && <View style={styles.alone}>{leave}</View>}
        <EventView query={eventQuery} skeleton={[320, 120]}>
          {() => <Wall eventQuery={eventQuery} showsMoney={showsMoney} controls={controls} />}
        </EventView>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  wall: { flex: 1 },
  alone: { alignItems: 'flex-end', padding: space.lg },
});

export default withLiveDashboard(WallScreen);
