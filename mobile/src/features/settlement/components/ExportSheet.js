import { ExportRow, IconButton, Sheet, Text, useSheet } from '../../../components';

const ExportSheet = ({ eventId }) => {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="tray-arrow-up" label="Export" onPress={() => sheet.open()} />
      <Sheet title="Export" {...sheet.props}>
        <ExportRow title="Settlement" path={`/events/${eventId}/settlement`} />
        <Text variant="detail" tone="muted">
          Both files have a row for each person. The Excel file also lists every payment.
        </Text>
      </Sheet>
    </>
  );
};

export default ExportSheet;
