import { t } from '@event-sales/core/language';

import { ExportRow, IconButton, Sheet, Text, useSheet } from '../../../components';

const ExportSheet = ({ eventId }) => {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="tray-arrow-up" label={t('Export')} onPress={() => sheet.open()} />
      <Sheet title={t('Export')} {...sheet.props}>
        <ExportRow title={t('Settlement')} path={`/events/${eventId}/settlement`} />
        <Text variant="detail" tone="muted">
          {t('Both files have a row for each person. The Excel file also lists every payment.')}
        </Text>
      </Sheet>
    </>
  );
};

export default ExportSheet;
