import { formatCount } from '@event-sales/core/money';

import {
  AmountLine,
  Amounts,
  attempt,
  Button,
  Card,
  EmptyState,
  QueryView,
  Screen,
  SectionHead,
  Text,
} from '../../../components';
import { shareFile } from '../../../services/share';
import { useOffline, usePolling } from '../../../sync';
import { useReportCsvMutation, useReportQuery } from '../reportApi';

// File systems allow 255 bytes, and a character can take four.
const NAME_IN_FILE = 50;

const Figures = ({ title, figures, report, hero }) => (
  <Card hero={hero} role="group" aria-label={title}>
    <Text variant="strong">{title}</Text>
    <Amounts amounts={figures} money={report}>
      <AmountLine label="Sold" value={formatCount(figures.sold)} />
      <AmountLine label="Invitations" value={formatCount(figures.invitations)} />
    </Amounts>
  </Card>
);

const Export = ({ eventId, eventName }) => {
  const offline = useOffline();
  const [fetchCsv, { isLoading }] = useReportCsvMutation();
  const share = async () =>
    shareFile({
      name: `Report ${[...eventName].slice(0, NAME_IN_FILE).join('')}.csv`,
      type: 'text/csv',
      text: await fetchCsv(eventId).unwrap(),
    });
  return (
    <Button
      icon="export-variant"
      label={offline ? 'Export needs a connection' : 'Export'}
      busy={isLoading}
      disabled={offline}
      onPress={() => attempt(share())}
    />
  );
};

const Report = ({ eventId, report }) =>
  report.rows.length === 0 ? (
    <EmptyState
      icon="file-chart"
      title="Nothing to report yet"
      message="Add a ticket type under Prices, and its figures appear here."
    />
  ) : (
    <>
      <Figures hero title="Total" figures={report.total} report={report} />
      <Export eventId={eventId} eventName={report.name} />
      <SectionHead icon="ticket" title="By ticket type" />
      {report.rows.map((row) => (
        <Figures key={row.ticketTypeId} title={row.ticketTypeName} figures={row} report={report} />
      ))}
    </>
  );

const FinancialReportScreen = ({ route }) => {
  const { eventId } = route.params;
  const query = useReportQuery(eventId, usePolling());
  return (
    <Screen title="Financial report" subtitle={query.currentData?.name} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={[250, 52, 240]}>
        {(report) => <Report eventId={eventId} report={report} />}
      </QueryView>
    </Screen>
  );
};

export default FinancialReportScreen;
