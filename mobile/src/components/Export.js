import { currentLocale, t } from '@event-sales/core/language';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { download } from '../api/download';
import { shareFile } from '../services/share';
import { useOffline } from '../sync';
import { inline, space } from '../theme';
import { attempt } from './attempt';
import Button from './Button';
import Row from './Row';

/** Fetches the file at `url` and opens the share sheet on it. It takes a Button's props. */
export const ExportButton = ({ url, ...button }) => {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const share = () => {
    setBusy(true);
    // A spreadsheet program reads CSV by the device's region, whatever language the app is in.
    const file = dispatch(download(url, { locale: currentLocale().region }));
    return attempt(file.finally(() => setBusy(false)).then(shareFile));
  };
  return <Button busy={busy} disabled={useOffline()} onPress={share} {...button} />;
};

const FORMATS = { xlsx: 'Excel', csv: 'CSV' };

/** Offers the server's `path`.xlsx and `path`.csv. */
export const ExportRow = ({ title, path }) => (
  <Row
    title={title}
    subtitle={useOffline() ? t('Export needs a connection') : t('Export as a spreadsheet')}
    right={
      <View style={styles.formats}>
        {Object.entries(FORMATS).map(([extension, format]) => (
          <ExportButton
            key={extension}
            compact
            kind="secondary"
            label={format}
            aria-label={`${title}: ${format}`}
            url={`${path}.${extension}`}
          />
        ))}
      </View>
    }
  />
);

const styles = StyleSheet.create({ formats: { ...inline, gap: space.sm } });
