import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatMonth } from '@event-sales/core/time';

import {
  AmountLine,
  Amounts,
  Card,
  ExportRow,
  Notice,
  PagedList,
  Screen,
  SectionHead,
  Text,
} from '../../../components';
import { usePolling } from '../../../sync';
import { useStatementQuery } from '../billingApi';
import StatementCard from '../components/StatementCard';

const TeamMemo = ({ amounts, money }) => (
  <AmountLine label={t('Collected by your team')} value={formatMoney(amounts.teamCents, money)} />
);

const carriedText = (part, money) => {
  const month = formatMonth(part.month);
  const { grossCents, feeCents, refundCents, netCents, teamCents } = part;
  return grossCents || feeCents || refundCents
    ? t('This payout includes {amount} carried from {month}, which was already invoiced.', {
        amount: formatMoney(netCents, money),
        month,
      })
    : t(
        'What your team collected includes {amount} carried from {month}, which was already invoiced.',
        { amount: formatMoney(teamCents, money), month },
      );
};

const eventsOf = (statement) => statement?.events ?? [];

const Summary = ({ statement }) => (
  <>
    <StatementCard statement={statement}>
      <TeamMemo amounts={statement} money={statement} />
      <Text variant="caption" tone="muted">
        {t(
          'The payout covers Online and Link sales. Your team already holds the money for generated tickets, so it is not part of it.',
        )}
      </Text>
    </StatementCard>
    {statement.carried?.map((part) => (
      <Notice key={part.month}>{carriedText(part, statement)}</Notice>
    ))}
    <ExportRow title={t('Every line')} path={`/statements/${statement.id}/lines`} />
    <SectionHead icon="calendar-star" title={t('By event')} />
  </>
);

const EventAmounts = ({ event, money }) => (
  <Card role="group" aria-label={event.name}>
    <Text variant="strong">{event.name}</Text>
    <Amounts amounts={event} money={money} netLabel={t('Net payout')} />
    {event.teamCents !== 0 && <TeamMemo amounts={event} money={money} />}
  </Card>
);

const StatementScreen = ({ route }) => {
  const query = useStatementQuery(route.params.statementId, usePolling());
  const statement = query.currentData;
  return (
    <Screen title={t('Statement')} subtitle={statement?.organizationName} scroll={false}>
      <PagedList
        query={query}
        itemsIn={eventsOf}
        skeleton={[280, 180]}
        header={statement && <Summary statement={statement} />}
        renderItem={({ item }) => <EventAmounts event={item} money={statement} />}
      />
    </Screen>
  );
};

export default StatementScreen;
