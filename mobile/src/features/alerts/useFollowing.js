import { t } from '@event-sales/core/language';

import { useProfile, useUpdateProfileMutation } from '../../api/profileApi';
import { attempt } from '../../components';
import { useOffline } from '../../sync';

/** The one event that the widget and the alerts are about. `follow(null)` clears it. */
export const useFollowing = () => {
  const profile = useProfile();
  const offline = useOffline();
  const [save, { isLoading }] = useUpdateProfileMutation();
  const followed = profile?.notifySales
    ? t('Following. Its sales will alert you.')
    : t('Following. Turn on sale alerts in Profile.');
  return {
    followedId: profile?.followedEventId,
    disabled: offline || isLoading,
    follow: (followedEventId) =>
      attempt(
        save({ followedEventId }).unwrap(),
        followedEventId ? followed : t('No longer following.'),
      ),
  };
};
