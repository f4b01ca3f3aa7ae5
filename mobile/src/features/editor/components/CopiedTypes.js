import { formatMoney } from '@event-sales/core/money';

import { QueryView, Row, RowGroup } from '../../../components';
import { useTicketTypes } from '../../prices';

const CopiedTypes = ({ original }) => (
  <QueryView query={useTicketTypes(original.id)} skeleton={[64]}>
    {({ items }) =>
      items.length > 0 && (
        <RowGroup title="Ticket types to copy">
          {items.map(({ id, name, priceCents }) => (
            <Row key={id} title={name} subtitle={`${formatMoney(priceCents, original)} · 0 sold`} />
          ))}
        </RowGroup>
      )
    }
  </QueryView>
);

export default CopiedTypes;
