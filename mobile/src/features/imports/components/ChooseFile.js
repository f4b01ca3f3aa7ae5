import { Button, Card, Notice, OfflineNote, Text } from '../../../components';
import { takesDrops } from '../../../services/documents';
import { useOffline } from '../../../sync';
import { useChooseFile } from '../useChooseFile';

const ChooseFile = ({ eventId }) => {
  const { choose, busy, refusal } = useChooseFile(eventId);
  return (
    <Card hero>
      <Text variant="heading">Bring in your shop’s orders</Text>
      <Text variant="detail" tone="muted">
        Export them from any ticket shop as CSV or XLSX. You see what will change before anything is
        stored, and a later export adds only what is new.
      </Text>
      {!!refusal && <Notice tone="error">{refusal}</Notice>}
      <Button
        icon="file-upload"
        label={busy ? 'Reading the file' : 'Choose a file'}
        busy={busy}
        disabled={useOffline()}
        onPress={choose}
      />
      {takesDrops && (
        <Text variant="caption" tone="muted" align="center">
          You can also drop it on this page.
        </Text>
      )}
      <OfflineNote />
    </Card>
  );
};

export default ChooseFile;
