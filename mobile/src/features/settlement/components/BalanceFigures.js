import { formatMoney } from '@event-sales/core/money';

import { FigureLine } from '../../../components';

const CAPTIONS = { cashCents: 'Cash', commissionCents: 'Commission', paidCents: 'Payments' };

const BalanceFigures = ({ of, money }) => (
  <FigureLine
    figures={Object.entries(CAPTIONS).map(([field, caption]) => ({
      caption,
      value: formatMoney(of[field], money),
    }))}
  />
);

export default BalanceFigures;
