import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../services/motion';
import { confirm } from '../../services/overlays';
import { useWide } from '../../services/panes';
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
  const wide = useWide();
  const { width, height } = useWindowDimensions();
  const saving = useSaving();
  const [onScreen, setOnScreen] = useState(false);
  const close = async () => {
    if (!visible) return;
    if (saving) sayStillSaving();
    else if (!closeQuestion || (await confirm(closeQuestion))) onClose();
  };
  const tapOutside = useSingleTap(close);
  const outside = (
    <Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
  );
  const look = wide
    ? [styles.floating, { marginVertical: insets.top + space.xxl }]
    : [styles.docked, { marginTop: insets.top + space.xxl, paddingBottom: insets.bottom }];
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
        deviceWidth={width}
        deviceHeight={height}
        isVisible={visible}
        onModalWillShow={() => setOnScreen(true)}
        onModalHide={() => setOnScreen(false)}
        customBackdrop={<View style={styles.scrim} />}
        backdropOpacity={1}
        animationIn={wide ? 'fadeIn' : 'slideInUp'}
        animationOut={wide ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={duration}
        animationOutTiming={duration}
        backdropTransitionOutTiming={1}
        style={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.room, wide && styles.middle]}>
          {outside}
          <View style={[styles.sheet, look]}>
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
              <IconButton icon="close" label={t('Close')} tone="muted" onPress={close} />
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
  room: { flex: 1, justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  sheet: {
    ...outline,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colors.sheet,
  },
  docked: { borderBottomWidth: 0, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  floating: { overflow: 'hidden', borderRadius: radius.xl },
  head: { ...inline, paddingTop: space.md, paddingLeft: space.xl, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
});

export default Sheet;
