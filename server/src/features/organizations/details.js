import currencyCodes from 'currency-codes';
import { invalidField } from '../../http/errors.js';

export const currency = {
  type: 'string',
  format: 'upper-case',
  default: 'EUR',
  description: 'An ISO 4217 code. It cannot be changed later',
};

/** What a new organization is stored with. Its currency's digits are fixed here, for good. */
export function organizationDetails({ name, currency, timezone }) {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw invalidField('currency', 'The currency must be a three-letter code, such as EUR');
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return {
    name,
    currency,
    // Intl gives the digits in everyday use, and shops count in those of ISO 4217. Its list lacks
    // only the newest and the withdrawn currencies.
    currencyDigits:
      currencyCodes.code(currency)?.digits ?? format.resolvedOptions().maximumFractionDigits,
    timezone,
  };
}
