import { act } from '@testing-library/react-native';
import { createElement, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 30;

let windows = 0;
let leaving = 0;

/** iOS drops a picker or share sheet that is presented while a window is on its way out. */
export const assertCanPresent = () => {
  if (leaving > 0) throw new Error('Presented while a Modal was being dismissed');
};

const NativeWindow = ({ onGone, ...props }) => {
  const { visible } = props;
  const reportGone = useEffectEvent(onGone);
  useLayoutEffect(() => {
    if (windows > 0) throw new Error('A Modal was presented while another was still up');
    windows += 1;
    return () => void (windows -= 1);
  }, []);
  useLayoutEffect(() => {
    if (visible) return undefined;
    leaving += 1;
    const timer = setTimeout(() => act(() => reportGone()), DISMISSAL_MS);
    return () => {
      leaving -= 1;
      clearTimeout(timer);
    };
  }, [visible]);
  return createElement('Modal', props);
};

/**
 * React Native's own mock vanishes at once and allows any number. Like the real Modal, this one
 * lingers on iOS until `onDismiss`, which Android never calls. It also refuses a second window.
 */
const Modal = ({ visible = true, onDismiss, ...props }) => {
  const [phase, setPhase] = useState('hidden');
  if (visible && phase !== 'up' && Platform.OS === 'ios') setPhase('up');
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (phase === 'dismissed') reportDismissal();
  }, [phase]);
  if (!visible && phase !== 'up') return null;
  return <NativeWindow {...props} visible={visible} onGone={() => setPhase('dismissed')} />;
};

export default Modal;
