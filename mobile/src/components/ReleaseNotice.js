import { t } from '@event-sales/core/language';
import { OLDEST_SERVER } from '@event-sales/core/releases';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { appFiles } from '../services/appFiles';
import { toast } from '../services/overlays';
import { useOffline } from '../sync';
import { inline, size, space, tint } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const Strip = ({ tone, words, children }) =>
  useIsFocused() && (
    <View style={[styles.strip, { backgroundColor: tint(tone, 0.1) }]}>
      <Icon name="update" size={20} tone={tone} />
      <Text role="status" aria-live="polite" variant="detail" style={styles.words}>
        {words}
      </Text>
      {children}
    </View>
  );

const ReloadOffer = () => {
  const offline = useOffline();
  const [busy, setBusy] = useState(false);
  const reload = () => {
    setBusy(true);
    return appFiles.reload().catch(() => {
      setBusy(false);
      toast(t('The new version could not be loaded. Try again.'), 'error');
    });
  };
  return (
    <Strip tone="accent" words={t('A new version is available.')}>
      <Button
        compact
        kind="quiet"
        label={t('Reload')}
        busy={busy}
        disabled={offline}
        onPress={reload}
      />
    </Strip>
  );
};

/** Says when this app is not the one for its server, and what to do about it. */
const ReleaseNotice = () => {
  const fit = useSelector(({ connection }) => connection.releaseFit);
  const replaced = appFiles.useReplaced();
  // A server always has the web app that matches it.
  if (appFiles.reload) return (replaced || fit !== 'same') && <ReloadOffer />;
  const words = {
    appTooOld: t(
      'This app is too old for the server, so some things will not work. Update the app.',
    ),
    serverTooOld: t(
      'The server is too old for this app, so some things will not work. Ask whoever runs it to upgrade to {version} or later.',
      { version: OLDEST_SERVER },
    ),
  }[fit];
  return words && <Strip tone="warning" words={words} />;
};

const styles = StyleSheet.create({
  strip: {
    ...inline,
    gap: space.sm,
    minHeight: size.target,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, paddingVertical: space.sm },
});

export default ReleaseNotice;
