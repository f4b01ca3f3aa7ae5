import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

export const describePriceChange = ({ ticketTypeName, priceCents, at }, event, now) =>
  t('{type} {price} from {date}', {
    type: ticketTypeName,
    price: formatMoney(priceCents, event),
    date: formatDateTime(at, event.timezone, now),
  });
