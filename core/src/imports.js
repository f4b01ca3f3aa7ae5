import { t, worded } from './language.js';

/** The bounds of a sales file. */
export const importLimits = {
  fileBytes: 100 * 1024 * 1024,
  textRows: 250_000,
  workbookRows: 60_000,
  unpackedBytes: 200 * 1024 * 1024,
  columns: 500,
  cells: 25_000_000,
  rowTickets: 1000,
  tickets: 1_000_000,
  ticketTypes: 200,
};

/** What a column of a sales file can hold, and what people call it. */
export const importFields = worded({
  order: () => t('Order'),
  line: () => t('Ticket or line id'),
  date: () => t('Date'),
  time: () => t('Time'),
  event: () => t('Event'),
  eventDate: () => t('Event date'),
  ticketType: () => t('Ticket type'),
  variation: () => t('Variation of the type'),
  addOnTo: () => t('Add-on to line'),
  quantity: () => t('Tickets'),
  amount: () => t('Amount paid'),
  unitPrice: () => t('Price per ticket'),
  fee: () => t('Fee'),
  secondFee: () => t('Second fee'),
  feeCurrency: () => t('Currency of the fee'),
  refund: () => t('Amount refunded'),
  refundedTickets: () => t('Tickets refunded'),
  currency: () => t('Currency'),
  status: () => t('Status'),
  secondStatus: () => t('Second status'),
  seller: () => t('Seller or code'),
  secondSeller: () => t('Second seller or code'),
  source: () => t('Source'),
  province: () => t('Province'),
  device: () => t('Device'),
  holderName: () => t('Holder’s name'),
  holderSurname: () => t('Holder’s surname'),
  holderEmail: () => t('Holder’s email'),
  barcode: () => t('Barcode'),
});

/** Fields that only complete another, and go when that one is changed. */
export const companionOf = {
  eventDate: 'event',
  variation: 'ticketType',
  addOnTo: 'line',
  secondFee: 'fee',
  feeCurrency: 'fee',
  refundedTickets: 'refund',
  secondStatus: 'status',
  secondSeller: 'seller',
  holderSurname: 'holderName',
};
