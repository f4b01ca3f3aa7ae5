import { t } from '@event-sales/core/language';
import { useSelector } from 'react-redux';

import { EmptyState, Text } from '../../../components';
import { selectSignedIn } from '../../../store/sessionSlice';
import { useGoHome } from '../useGoHome';

const BrokenLink = ({ message }) => (
  <>
    <EmptyState
      icon="link-variant-off"
      tone="warning"
      title={t('This link does not work')}
      message={message}
      action={{
        kind: 'secondary',
        label: useSelector(selectSignedIn) ? t('Go to the app') : t('Go to Sign in'),
        onPress: useGoHome(),
      }}
    />
    <Text variant="detail" tone="muted" align="center">
      {t('A link works once. If you have used this one already, you need no other.')}
    </Text>
  </>
);

export default BrokenLink;
