import { t, worded } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';

import { FigureLine } from '../../../components';

const CAPTIONS = worded({
  cashCents: () => t('Cash'),
  commissionCents: () => t('Commission'),
  paidCents: () => t('Payments'),
});

const BalanceFigures = ({ of, money }) => (
  <FigureLine
    figures={Object.entries(CAPTIONS).map(([field, caption]) => ({
      caption,
      value: formatMoney(of[field], money),
    }))}
  />
);

export default BalanceFigures;
