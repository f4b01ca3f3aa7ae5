import { useSelector } from 'react-redux';

import { EmptyState } from '../../../components';
import { selectSignedIn } from '../../../store/sessionSlice';
import { useGoHome } from '../useGoHome';

const BrokenLink = ({ message }) => (
  <EmptyState
    icon="link-variant-off"
    tone="warning"
    title="This link does not work"
    message={message}
    action={{
      kind: 'secondary',
      label: useSelector(selectSignedIn) ? 'Go to the app' : 'Go to Sign in',
      onPress: useGoHome(),
    }}
  />
);

export default BrokenLink;
