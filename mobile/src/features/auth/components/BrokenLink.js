import { useSelector } from 'react-redux';

import { EmptyState, Text } from '../../../components';
import { selectSignedIn } from '../../../store/sessionSlice';
import { useGoHome } from '../useGoHome';

const BrokenLink = ({ message }) => (
  <>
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
    <Text variant="detail" tone="muted" align="center">
      A link works once. If you have used this one already, you need no other.
    </Text>
  </>
);

export default BrokenLink;
