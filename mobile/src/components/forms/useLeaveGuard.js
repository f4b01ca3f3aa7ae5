import { t, worded } from '@event-sales/core/language';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '../../services/overlays';
import { sayStillSaving, useSaving } from './saving';

export const DISCARD = worded({
  title: () => t('Discard your changes?'),
  message: () => t('What you entered has not been saved.'),
  action: () => t('Discard'),
  cancel: () => t('Keep editing'),
  danger: true,
});

/**
 * Asks before a screen with unsaved input closes, and keeps it open during a save. Call the result
 * before leaving after a save.
 */
export const useLeaveGuard = (dirty) => {
  const navigation = useNavigation();
  const saving = useSaving();
  const released = useRef(false);
  usePreventRemove(dirty || saving, async ({ data }) => {
    if (saving && !released.current) sayStillSaving();
    else if (released.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
};
