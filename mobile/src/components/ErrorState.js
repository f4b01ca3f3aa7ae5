import { isRefusal, isUnreachable } from '../api/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry }) => (
  <EmptyState
    icon={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
    tone="warning"
    title={isRefusal(error) ? 'Not available' : 'Could not load this'}
    message={error.message}
    action={{ label: 'Try again', kind: 'secondary', icon: 'refresh', onPress: onRetry }}
  />
);

export default ErrorState;
