import { useDispatch, useSelector } from 'react-redux';

import { useProfile, useUpdateProfileMutation } from '../../api/profileApi';
import { attempt } from '../../components';
import { notifications } from '../../services/notifications';
import { useOffline } from '../../sync';
import { permissionRead, selectPermission } from './alertsSlice';

/** Alerts are on when the person wants them and this phone allows them. */
export const useAlertsOn = () => {
  const wanted = useProfile()?.notifySales;
  return useSelector(selectPermission) === 'granted' && !!wanted;
};

export const useAlertSetting = () => {
  const dispatch = useDispatch();
  const permission = useSelector(selectPermission);
  const offline = useOffline();
  const [save, { isLoading }] = useUpdateProfileMutation();

  const turnOn = async () => {
    if (permission === 'unasked') dispatch(permissionRead(await notifications.requestPermission()));
    // Not awaited: a browser's question can stay open, and the page can alert meanwhile.
    notifications.outsidePage?.request();
    // Saved after a refusal too, so that allowing them in Settings is all that is left to do.
    await save({ notifySales: true }).unwrap();
    if (permission === 'denied') await notifications.openSettings();
  };
  const turnOff = () => save({ notifySales: false, pushToken: null }).unwrap();

  return {
    on: useAlertsOn(),
    denied: permission === 'denied',
    disabled: offline || isLoading,
    change: (on) => attempt(on ? turnOn() : turnOff()),
  };
};
