import { typeAvailability } from '@event-sales/core/availability';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';

import { BarRow, Card, SectionHead } from '../../../components';
import { describe } from '../../../utils/measures';

/** Against the type's capacity, with the seats left. */
const seatsView = (type, event) => {
  const { left, label } = typeAvailability(type, event);
  const note = type.active ? label : 'Not on sale';
  const counts = type.capacity === null ? [type.sold] : [type.sold, type.capacity];
  return {
    note,
    figure: `${counts.map(formatCount).join('/')} sold`,
    max: type.capacity ?? type.sold + left,
    label: [`${type.name}: ${counts.map(formatCount).join(' of ')} sold`, note]
      .filter(Boolean)
      .join(', '),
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
      <SectionHead title="Ticket types" icon="ticket">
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
