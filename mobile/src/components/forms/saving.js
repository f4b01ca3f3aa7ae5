import { t } from '@event-sales/core/language';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

import { hideToast, toast } from '../../services/overlays';
import { sharedValue } from '../../utils/sharedValue';

const saves = sharedValue([]);

const useScreenKey = () => useContext(NavigationRouteContext)?.key;

/** Gives `whileSaving(work)`, which marks this screen as saving until `work` settles. */
export const useWhileSaving = () => {
  const screen = useScreenKey();
  return async (work) => {
    const save = { screen };
    saves.set([...saves.get(), save]);
    try {
      return await work();
    } finally {
      saves.set(saves.get().filter((other) => other !== save));
      hideToast('saving');
    }
  };
};

/** Whether a form on this screen, or in one of its sheets, is being sent. */
export const useSaving = () => {
  const screen = useScreenKey();
  return saves.use((all) => all.some((save) => save.screen === screen));
};

/** What has been sent cannot be discarded, so leaving has to wait for the answer. */
export const sayStillSaving = () => toast(t('Still saving. One moment…'), 'warning', 'saving');
