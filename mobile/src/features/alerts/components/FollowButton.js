import { t } from '@event-sales/core/language';

import { IconButton } from '../../../components';
import { withLanguage } from '../../../utils/language';
import { useFollowing } from '../useFollowing';
import { memo } from 'react';

const FollowButton = ({ eventId }) => {
  const { followedId, disabled, follow } = useFollowing();
  const following = followedId === eventId;
  return (
    <IconButton
      role="switch"
      label={t('Follow')}
      aria-checked={following}
      icon={following ? 'bell-ring' : 'bell-outline'}
      kind={following ? 'accent' : 'raised'}
      disabled={disabled}
      onPress={() => follow(following ? null : eventId)}
    />
  );
};

export default memo(withLanguage(FollowButton));
