import { t } from '@event-sales/core/language';
import { formatCount, formatMoney } from '@event-sales/core/money';

import {
  AmountLine,
  Amounts,
  Card,
  EmptyState,
  EventStateNote,
  ExportButton,
  ExportRow,
  QueryView,
  Screen,
  SectionHead,
  Text,
} from '../../../components';
import { useOffline, usePolling } from '../../../sync';
import { useReportQuery } from '../reportApi';

const Figures = ({ title, figures, report, hero, children }) => (
  <Card hero={hero} role="group" aria-label={title}>
    <Text variant="strong">{title}</Text>
    <Amounts amounts={figures} money={report}>
      <AmountLine label={t('Sold')} value={formatCount(figures.sold)} />
      <AmountLine label={t('Invitations')} value={formatCount(figures.invitations)} />
    </Amounts>
    {children}
  </Card>
);

const CommissionMemo = ({ report }) => (
  <>
    <AmountLine label={t('Team commission')} value={formatMoney(report.commissionCents, report)} />
    <Text variant="caption" tone="muted">
      {t('You settle commission with your team, so it is not taken off the net.')}
    </Text>
  </>
);

const Exports = ({ eventId }) => (
  <>
    <ExportButton
      icon="export-variant"
      label={useOffline() ? t('Export needs a connection') : t('Export')}
      url={`/events/${eventId}/report.csv`}
    />
    <ExportRow title={t('Every sale')} path={`/events/${eventId}/sales`} />
  </>
);

const Report = ({ eventId, report }) =>
  report.rows.length === 0 ? (
    <EmptyState
      icon="file-chart"
      title={t('Nothing to report yet')}
      message={t('Add a ticket type under Prices, and its figures appear here.')}
    />
  ) : (
    <>
      <Figures hero title={t('Total')} figures={report.total} report={report}>
        {report.commissionCents > 0 && <CommissionMemo report={report} />}
      </Figures>
      <Exports eventId={eventId} />
      <SectionHead icon="ticket" title={t('By ticket type')} />
      {report.rows.map((row) => (
        <Figures key={row.ticketTypeId} title={row.ticketTypeName} figures={row} report={report} />
      ))}
    </>
  );

const FinancialReportScreen = ({ route }) => {
  const { eventId } = route.params;
  const query = useReportQuery(eventId, usePolling());
  return (
    <Screen
      title={t('Financial report')}
      subtitle={query.currentData?.name}
      onRefresh={query.refetch}
    >
      <EventStateNote event={query.currentData} />
      <QueryView query={query} skeleton={[250, 52, 240]}>
        {(report) => <Report eventId={eventId} report={report} />}
      </QueryView>
    </Screen>
  );
};

export default FinancialReportScreen;
