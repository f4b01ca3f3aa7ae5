import { t } from '@event-sales/core/language';

import { Button, Card, Notice, OfflineNote, Text } from '../../../components';
import { takesDrops } from '../../../services/documents';
import { useOffline } from '../../../sync';
import { useChooseFile } from '../useChooseFile';

const ChooseFile = ({ eventId }) => {
  const { choose, busy, refusal } = useChooseFile(eventId);
  return (
    <Card hero>
      <Text variant="heading">{t('Bring in your shop’s orders')}</Text>
      <Text variant="detail" tone="muted">
        {t(
          'Export them from any ticket shop as CSV or XLSX. You see what will change before anything is stored, and a later export adds only what is new.',
        )}
      </Text>
      {!!refusal && <Notice tone="error">{refusal}</Notice>}
      <Button
        icon="file-upload"
        label={busy ? t('Reading the file') : t('Choose a file')}
        busy={busy}
        disabled={useOffline()}
        onPress={choose}
      />
      {takesDrops && (
        <Text variant="caption" tone="muted" align="center">
          {t('You can also drop it on this page.')}
        </Text>
      )}
      <OfflineNote />
    </Card>
  );
};

export default ChooseFile;
