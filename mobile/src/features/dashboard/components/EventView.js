import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { isRefusal } from '../../../api/errors';
import { EmptyState, QueryView } from '../../../components';

/** A QueryView of an event. Once that is gone, or no longer the reader's, trying again is no use. */
const EventView = (props) => {
  const navigation = useNavigation();
  if (!isRefusal(props.query.error)) return <QueryView {...props} />;
  return (
    <EmptyState
      icon="calendar-remove"
      tone="muted"
      title={t('This event is no longer available')}
      message={t('It was deleted, or you are no longer on its team.')}
      action={{
        label: t('Back to Events'),
        kind: 'secondary',
        onPress: () => navigation.popTo('Events'),
      }}
    />
  );
};

export default EventView;
