import { formatMoney } from '@event-sales/core/money';

import {
  Card,
  QueryView,
  Screen,
  SectionHead,
  Text,
  shownData,
  usePolling,
} from '../../../components';
import Amounts, { AmountLine } from '../../report/components/Amounts';
import { useStatementQuery } from '../billingApi';
import StatementCard from '../components/StatementCard';

const TeamMemo = ({ amounts, money }) => (
  <AmountLine label="Collected by your team" value={formatMoney(amounts.teamCents, money)} />
);

const Statement = ({ statement }) => (
  <>
    <StatementCard statement={statement}>
      <TeamMemo amounts={statement} money={statement} />
      <Text variant="caption" tone="muted">
        The payout covers Online and Link sales. Your team already holds the money for generated
        tickets, so it is not part of it.
      </Text>
    </StatementCard>
    <SectionHead icon="calendar-star" title="By event" />
    {statement.events.map((event) => (
      <Card key={event.id} role="group" aria-label={event.name}>
        <Text variant="strong">{event.name}</Text>
        <Amounts amounts={event} money={statement} netLabel="Net payout" />
        {event.teamCents !== 0 && <TeamMemo amounts={event} money={statement} />}
      </Card>
    ))}
  </>
);

const StatementScreen = ({ route }) => {
  const query = useStatementQuery(route.params.statementId, usePolling());
  return (
    <Screen
      title="Statement"
      subtitle={shownData(query)?.organizationName}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={[280, 180]}>
        {(statement) => <Statement statement={statement} />}
      </QueryView>
    </Screen>
  );
};

export default StatementScreen;
