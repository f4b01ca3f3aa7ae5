import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '../../services/overlays';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

/** Asks before a screen with unsaved input closes. Call the result before leaving after a save. */
export const useLeaveGuard = (dirty) => {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
};
