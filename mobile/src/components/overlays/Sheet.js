import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../services/motion';
import { colors, inline, outline, radius, size, space } from '../../theme';
import { confirmDiscard } from '../forms/useLeaveGuard';
import IconButton from '../IconButton';
import { KeyboardAvoidingView } from '../keyboard';
import Text from '../Text';
import OverlayHost from './OverlayHost';

const Sheet = ({ visible, title, onClose, onClosed, dirty, scroll = true, children }) => {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 1 : 220;
  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackButtonPress={close}
      onModalHide={onClosed}
      customBackdrop={<View style={styles.scrim} />}
      backdropOpacity={1}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={[styles.outside, { minHeight: insets.top + space.xxl }]}
        />
        <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={close} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
      {/* A closing sheet hosts nothing, or a dialog would remount under the finger as it goes. */}
      {visible && <OverlayHost overSheet />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: {
    ...outline,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.sheet,
  },
  head: { ...inline, paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
});

export default Sheet;
