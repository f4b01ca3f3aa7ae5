import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '#core/money';

/** A name such as `=1+1` gains a leading apostrophe, which keeps a spreadsheet from running it. */
export function reportCsv(report) {
  const amount = (key, title) => ({ key, header: `${title} (${report.currency})` });
  return stringify(report.rows, {
    bom: true,
    header: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    columns: [
      { key: 'ticketTypeName', header: 'Ticket type' },
      { key: 'sold', header: 'Sold' },
      amount('grossCents', 'Gross'),
      amount('feeCents', 'Fees'),
      amount('refundCents', 'Refunds'),
      { key: 'invitations', header: 'Invitations' },
      amount('netCents', 'Net'),
    ],
    cast: {
      number: (number, { column }) => ({
        value: column.endsWith('Cents') ? formatDecimal(number, report) : String(number),
        // A negative net is a number, not a formula.
        escape_formulas: false,
      }),
    },
  });
}
