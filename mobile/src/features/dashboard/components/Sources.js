import { salesAreOver } from '@event-sales/core/availability';
import { sum } from '@event-sales/core/figures';
import { t } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';

import { BarRow, Button, Card, QueryView, SectionHead, Text } from '../../../components';
import { useRefetchOnChange } from '../../../sync';
import { describe } from '../../../utils/measures';
import { useSourcesQuery } from '../dashboardApi';

const SourceRows = ({ sources, event }) => {
  if (!sources.some(({ name }) => name)) {
    return (
      <Text variant="detail" tone="muted">
        {t(
          'No sale has a source. Give each newsletter, post or poster its own tagged link to see what it sells.',
        )}
      </Text>
    );
  }
  const { sold } = sum(sources);
  return sources.map((source) => {
    const name = source.name ?? t('Other or untagged');
    return (
      <BarRow
        key={source.name}
        name={name}
        note={formatMoney(source.revenueCents, event)}
        figure={formatTickets(source.sold)}
        label={`${name}: ${describe(source, event)}`}
        value={source.sold}
        max={sold}
        tone={source.name ? 'online' : 'faint'}
      />
    );
  });
};

/** Where the Online sales came from. `children` go beside the heading. */
const Sources = ({ event, children }) => {
  const navigation = useNavigation();
  const query = useRefetchOnChange(useSourcesQuery(event.id), event.id, { everyMs: 1000 });
  return (
    <>
      <SectionHead title={t('Sources')} icon="bullhorn">
        {children}
      </SectionHead>
      <QueryView query={query} skeleton={[120]}>
        {({ items }) => (
          <Card>
            <SourceRows sources={items} event={event} />
            {!salesAreOver(event) && (
              <Button
                kind="secondary"
                icon="qrcode"
                label={t('Make a tagged link')}
                onPress={() => navigation.navigate('TaggedLink', { eventId: event.id })}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
};

export default Sources;
