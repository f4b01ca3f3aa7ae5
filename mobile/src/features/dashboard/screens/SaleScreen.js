import { t, worded } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

import {
  AmountLine,
  Card,
  EventStateNote,
  EventStatePill,
  Pill,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../../components';
import { useLiveDashboard, useRefetchOnChange } from '../../../sync';
import { channelLooks } from '../../../theme';
import { joined } from '../../../utils/lists';
import { shownName } from '../../../utils/people';
import { useSaleQuery } from '../dashboardApi';

const STATES = {
  valid: worded({ label: () => t('Valid'), tone: 'good' }),
  used: worded({ label: () => t('Used'), tone: 'muted' }),
  void: worded({ label: () => t('Void|a ticket’s state'), tone: 'error' }),
};

const TicketState = ({ status, event }) =>
  status === 'valid' && event?.status === 'cancelled' ? (
    <EventStatePill event={event} />
  ) : (
    <Pill {...STATES[status]} />
  );

const reversalTitle = ({ kind, quantity }) => {
  if (quantity === 0) return t('Money refunded');
  return kind === 'refund'
    ? t('{count, plural, one {# ticket} other {# tickets}} refunded', { count: quantity })
    : t('{count, plural, one {# ticket} other {# tickets}} voided', { count: quantity });
};

const Summary = ({ sale }) => {
  const { label, icon } = channelLooks[sale.channel];
  const sold = sale.quantity + sale.reversedQuantity;
  return (
    <Card hero>
      <Row
        icon={icon}
        tone={sale.channel}
        title={`${formatCount(sold)} × ${sale.ticketTypeName}`}
        right={<Text variant="figure">{formatMoney(sale.originalAmountCents, sale)}</Text>}
      />
      <AmountLine label={t('Time')} value={formatDateTime(sale.createdAt, sale.timezone)} />
      <AmountLine label={t('Channel')} value={label} />
      {!!sale.sellerName && <AmountLine label={t('Seller')} value={shownName(sale.sellerName)} />}
      {!!sale.sellerEmail && (
        <Text variant="caption" tone="muted" align="right">
          {sale.sellerEmail}
        </Text>
      )}
      {!!sale.reference && <AmountLine label={t('Reference')} value={sale.reference} />}
      {sale.reversals.length > 0 && (
        <AmountLine
          total
          label={t('Remains')}
          value={`${formatTickets(sale.quantity)} · ${formatMoney(sale.amountCents, sale)}`}
        />
      )}
    </Card>
  );
};

const SaleScreen = ({ route }) => {
  const { eventId, saleId } = route.params;
  const query = useRefetchOnChange(useSaleQuery({ eventId, saleId }), eventId);
  const event = useLiveDashboard(eventId).currentData;
  return (
    <Screen title={t('Sale')} subtitle={query.currentData?.name} onRefresh={query.refetch}>
      <EventStateNote event={event} />
      <QueryView query={query} skeleton={[220, 56, 56]}>
        {(sale) => (
          <>
            <Summary sale={sale} />
            {sale.reversals.length > 0 && (
              <RowGroup title={sale.reversals[0].kind === 'refund' ? t('Refunds') : t('Voids')}>
                {sale.reversals.map((reversal, place) => (
                  <Row
                    key={place}
                    title={reversalTitle(reversal)}
                    subtitle={joined(
                      formatDateTime(reversal.at, sale.timezone),
                      reversal.byName && shownName(reversal.byName),
                    )}
                    right={<Text variant="label">{formatMoney(-reversal.amountCents, sale)}</Text>}
                  />
                ))}
              </RowGroup>
            )}
            <RowGroup title={t('Tickets')}>
              {sale.tickets.map(({ code, holderName, status }, place) => (
                <Row
                  key={place}
                  title={code ?? t('Ticket {place, number}', { place: place + 1 })}
                  subtitle={holderName}
                  right={<TicketState status={status} event={event} />}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default SaleScreen;
