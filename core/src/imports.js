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
export const importFields = {
  order: 'Order',
  line: 'Ticket or line id',
  date: 'Date',
  time: 'Time',
  event: 'Event',
  eventDate: 'Event date',
  ticketType: 'Ticket type',
  variation: 'Variation of the type',
  addOnTo: 'Add-on to line',
  quantity: 'Tickets',
  amount: 'Amount paid',
  unitPrice: 'Price per ticket',
  fee: 'Fee',
  secondFee: 'Second fee',
  feeCurrency: 'Currency of the fee',
  refund: 'Amount refunded',
  refundedTickets: 'Tickets refunded',
  currency: 'Currency',
  status: 'Status',
  secondStatus: 'Second status',
  seller: 'Seller or code',
  secondSeller: 'Second seller or code',
  source: 'Source',
  province: 'Province',
  device: 'Device',
  holderName: 'Holder’s name',
  holderSurname: 'Holder’s surname',
  holderEmail: 'Holder’s email',
  barcode: 'Barcode',
};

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
