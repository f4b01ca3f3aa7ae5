import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SetShownQueries } from '../sync';
import { colors, space } from '../theme';
import Header from './Header';
import { KeyboardAwareScrollView } from './keyboard';
import LateWriteNotice from './LateWriteNotice';
import StaleBanner from './StaleBanner';
import { usePullToRefresh } from './usePullToRefresh';

const Frame = ({ children, ...header }) => {
  const insets = useSafeAreaInsets();
  const overTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [shown, setShown] = useState({});
  const clearOfEdges = {
    paddingTop: header.title ? 0 : insets.top,
    paddingBottom: overTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.page, clearOfEdges]}>
      {!!header.title && <Header {...header} />}
      <StaleBanner shown={shown} />
      <LateWriteNotice />
      <SetShownQueries value={setShown}>{children}</SetShownQueries>
    </View>
  );
};

/** A screen scrolls by itself. Pass `scroll={false}` when its child is a list. */
export const Screen = ({ scroll = true, onRefresh, children, ...header }) => {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <Frame {...header}>
      {scroll ? (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Frame>
  );
};

export const FormScreen = ({ children, ...header }) => (
  <Frame {...header}>
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.form]}
    >
      {children}
    </KeyboardAwareScrollView>
  </Frame>
);

// Enough for the focused field's error and the top of whatever follows it.
const ROOM_UNDER_FIELD = 96;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: space.xxl },
  form: { gap: space.lg },
});
