import { t } from '@event-sales/core/language';
import { localDate } from '@event-sales/core/time';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Sheet, Toggle, toast } from '../../../components';
import { sharePictures } from '../../../services/pictures';
import { outline, radius } from '../../../theme';
import SharedPicture from './SharedPicture';

/** Shows the picture as it will be sent. Revenue is left out each time that it opens. */
const ShareSheet = ({ view, ...sheet }) => {
  const picture = useRef(null);
  const [withRevenue, setWithRevenue] = useState(false);
  const [busy, setBusy] = useState(false);

  const share = async () => {
    setBusy(true);
    const name = `sales-${localDate(view.knownUntil, view.event.timezone)}`;
    await sharePictures([{ name, view: picture.current }]).catch(() =>
      toast(t('The picture could not be shared. Try again.'), 'error'),
    );
    setBusy(false);
  };

  return (
    <Sheet title={t('Share')} {...sheet}>
      <View style={styles.frame}>
        <SharedPicture ref={picture} view={view} withRevenue={withRevenue} />
      </View>
      <View>
        <Row
          title={t('Include revenue')}
          right={
            <Toggle
              label={t('Include revenue')}
              value={withRevenue}
              disabled={busy}
              onChange={setWithRevenue}
            />
          }
        />
        <Button icon="share-variant" label={t('Share picture')} busy={busy} onPress={share} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  frame: { ...outline, overflow: 'hidden', borderRadius: radius.md },
});

export default ShareSheet;
