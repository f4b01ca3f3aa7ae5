import StillOpen from './StillOpen';

const CurrencyTotals = ({ totals, variant }) =>
  totals.map((total) => (
    <StillOpen
      key={total.currency + total.currencyDigits}
      totals={total}
      money={total}
      variant={variant}
    />
  ));

export default CurrencyTotals;
