const SUMMARY_FIELDS = [
  'name',
  'sold',
  'capacity',
  'revenueCents',
  'currency',
  'currencyDigits',
  'timezone',
  'updatedAt',
  'ownSales',
  'hideAmounts',
  'status',
];

/** The little that leaves the app for the widget, in the format of samples.json. */
export const toSnapshot = (eventId, figures) => ({
  eventId,
  ...Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, figures[field]])),
});

/** Figures from the offline cache can be older than those that the widget already has. */
export const newerSnapshot = (offered, stored) =>
  stored?.eventId === offered.eventId &&
  Date.parse(stored.updatedAt) > Date.parse(offered.updatedAt)
    ? { ...offered, ...toSnapshot(stored.eventId, stored), hideAmounts: offered.hideAmounts }
    : offered;
