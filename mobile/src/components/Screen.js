import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scrollPacing, SetShownQueries } from '../sync';
import { colors, size, space } from '../theme';
import Header from './Header';
import { KeyboardAwareScrollView } from './keyboard';
import LateWriteNotice from './LateWriteNotice';
import { Room, useCentered } from './layout/room';
import ReleaseNotice from './ReleaseNotice';
import StaleBanner from './StaleBanner';
import { usePullToRefresh } from './usePullToRefresh';

const Frame = ({ inPublic, children, ...header }) => {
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
      {!inPublic && <ReleaseNotice />}
      {!inPublic && <LateWriteNotice />}
      <SetShownQueries value={setShown}>{children}</SetShownQueries>
    </View>
  );
};

/**
 * A screen scrolls by itself. Pass `scroll={false}` when its child is a list, and `broad` when its
 * cards are in Columns.
 */
export const Screen = ({ scroll = true, broad, onRefresh, children, ...header }) => {
  const { width, margins } = useCentered(broad ? size.broadPage : size.page);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <Frame {...header}>
      {scroll ? (
        <ScrollView
          contentContainerStyle={[styles.content, margins]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...scrollPacing}
        >
          <Room value={width}>{children}</Room>
        </ScrollView>
      ) : (
        children
      )}
    </Frame>
  );
};

export const FormScreen = ({ children, ...header }) => {
  const { width, margins } = useCentered(size.column);
  return (
    <Frame {...header}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.form, margins]}
      >
        <Room value={width}>{children}</Room>
      </KeyboardAwareScrollView>
    </Frame>
  );
};

// Enough for the focused field's error and the top of whatever follows it.
const ROOM_UNDER_FIELD = 96;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.lg, paddingBottom: space.xxl },
  form: { gap: space.lg },
});
