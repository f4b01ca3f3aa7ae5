import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { copyText } from '../services/clipboard';
import { toast } from '../services/overlays';
import { shareText } from '../services/share';
import { space } from '../theme';
import { attempt } from './attempt';
import Button from './Button';
import QrCode from './QrCode';
import Text from './Text';

/** Opens the share sheet. Where there is none, it copies the text and says so with `copied`. */
export const shareOrCopy = (text, copied = t('Copied')) =>
  attempt(shareText(text).then((how) => how === 'copied' && toast(copied)));

/** A link to scan, share or copy. `children` go between the link and the buttons. */
export const SharedLink = ({ link, codeLabel, shareLabel = t('Share link'), size, children }) => (
  <>
    <QrCode value={link} label={codeLabel} size={size} />
    <Text selectable variant="caption" tone="muted" align="center">
      {link}
    </Text>
    {children}
    <View style={styles.buttons}>
      <Button
        icon="share-variant"
        label={shareLabel}
        onPress={() => shareOrCopy(link, t('Link copied'))}
      />
      <Button
        kind="secondary"
        icon="content-copy"
        label={t('Copy link')}
        onPress={() => attempt(copyText(link), t('Link copied'))}
      />
    </View>
  </>
);

const styles = StyleSheet.create({
  buttons: { gap: space.md },
});
