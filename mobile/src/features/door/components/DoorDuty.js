import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components';

/** A seller's way to the door, if they are on duty. */
const DoorDuty = ({ event }) => {
  const navigation = useNavigation();
  if (!event.ownSales || !event.door || event.status === 'cancelled') return null;
  return (
    <Button
      kind="secondary"
      icon="qrcode-scan"
      label={t('Door')}
      onPress={() => navigation.navigate('Door', { eventId: event.id })}
    />
  );
};

export default DoorDuty;
