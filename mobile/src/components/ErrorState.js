import { isRefusal, isUnreachable } from '../api/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry, title = 'Could not load this' }) => (
  <EmptyState
    icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
    tone="warning"
    title={isRefusal(error) ? 'Not available' : title}
    message={error.message}
    action={{ label: 'Try again', kind: 'secondary', icon: 'refresh', onPress: onRetry }}
  />
);

export default ErrorState;
