import { t } from '@event-sales/core/language';

import { isRefusal, isUnreachable } from '../api/errors';
import EmptyState from './EmptyState';

/** A refusal offers no second try, which would only be refused too. */
const ErrorState = ({ error, onRetry, title = t('Could not load this') }) => (
  <EmptyState
    icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
    tone="warning"
    title={isRefusal(error) ? t('Not available') : title}
    message={error.message}
    action={
      !isRefusal(error) && {
        label: t('Try again'),
        kind: 'secondary',
        icon: 'refresh',
        onPress: onRetry,
      }
    }
  />
);

export default ErrorState;
