import { typeAvailability } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';

import { BarRow, Card, SectionHead } from '../../../components';
import { describe } from '../../../utils/measures';

/** Against the type's capacity, with the seats left. */
const seatsView = (type, event) => {
  const { left, label } = typeAvailability(type, event);
  const note = type.active ? label : t('Not on sale');
  const { sold, capacity } = type;
  const unlimited = capacity === null && t('{count, number} sold', { count: sold });
  const spoken = unlimited || t('{sold, number} of {capacity, number} sold', { sold, capacity });
  return {
    note,
    figure:
      unlimited ||
      t('{sold}/{capacity} sold', { sold: formatCount(sold), capacity: formatCount(capacity) }),
    max: capacity ?? sold + left,
    label: [`${type.name}: ${spoken}`, note].filter(Boolean).join(', '),
  };
};

/** As a part of one channel's or one seller's sales, which say nothing of seats left. */
const partView = (type, figures) => ({
  note: formatMoney(type.revenueCents, figures),
  figure: formatTickets(type.sold),
  max: figures.sold,
  tone: figures.channel,
  label: `${type.name}: ${describe(type, figures)}`,
});

/** `children` go beside the heading. */
const TicketTypes = ({ figures, children }) => {
  if (figures.ticketTypes.length === 0) return null;
  const view = figures.channel || figures.ownSales ? partView : seatsView;
  return (
    <>
      <SectionHead title={t('Ticket types')} icon="ticket">
        {children}
      </SectionHead>
      <Card>
        {figures.ticketTypes.map((type) => (
          <BarRow key={type.id} name={type.name} value={type.sold} {...view(type, figures)} />
        ))}
      </Card>
    </>
  );
};

export default TicketTypes;
