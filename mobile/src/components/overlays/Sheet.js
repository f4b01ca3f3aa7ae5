import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../services/motion';
import { confirm } from '../../services/overlays';
import { colors, inline, outline, radius, size, space } from '../../theme';
import { sayStillSaving, useSaving } from '../forms/saving';
import { DISCARD } from '../forms/useLeaveGuard';
import IconButton from '../IconButton';
import { KeyboardAvoidingView } from '../keyboard';
import Text from '../Text';
import { useSingleTap } from '../useSingleTap';
import Overlay from './Overlay';
import ToastHost from './ToastHost';

/** `closeQuestion` is asked before the person closes it. While `dirty`, that is whether to discard. */
const Sheet = ({
  visible,
  title,
  onClose,
  onClosed,
  dirty,
  closeQuestion = dirty && DISCARD,
  scroll = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 1 : 220;
  const saving = useSaving();
  const [onScreen, setOnScreen] = useState(false);
  const close = async () => {
    if (!visible) return;
    if (saving) sayStillSaving();
    else if (!closeQuestion || (await confirm(closeQuestion))) onClose();
  };
  const tapOutside = useSingleTap(close);
  return (
    <Overlay
      visible={visible || onScreen}
      label={title}
      hosting={visible}
      onRequestClose={close}
      onClosed={onClosed}
    >
      <Modal
        coverScreen={false}
        isVisible={visible}
        onModalWillShow={() => setOnScreen(true)}
        onModalHide={() => setOnScreen(false)}
        customBackdrop={<View style={styles.scrim} />}
        backdropOpacity={1}
        animationInTiming={duration}
        animationOutTiming={duration}
        backdropTransitionOutTiming={1}
        style={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.room}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={tapOutside}
            style={[styles.outside, { minHeight: insets.top + space.xxl }]}
          />
          <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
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
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </KeyboardAvoidingView>
        {/* A sheet that is sliding away takes no more taps. */}
        {visible ? <ToastHost atTop /> : <View style={StyleSheet.absoluteFill} />}
      </Modal>
    </Overlay>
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
