import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';

import { QueryView, Row, RowGroup } from '../../../components';
import { useTicketTypes } from '../../prices';

const CopiedTypes = ({ original }) => (
  <QueryView query={useTicketTypes(original.id)} skeleton={[64]}>
    {({ items }) =>
      items.length > 0 && (
        <RowGroup title={t('Ticket types to copy')}>
          {items.map(({ id, name, priceCents }) => (
            <Row
              key={id}
              title={name}
              subtitle={t('{price} · 0 sold', { price: formatMoney(priceCents, original) })}
            />
          ))}
        </RowGroup>
      )
    }
  </QueryView>
);

export default CopiedTypes;
