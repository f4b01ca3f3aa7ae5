/** What was sold in a span and then withdrawn. With no answer it is nothing, so the alert still comes. */
export const readWithdrawnNews = (eventId, span) => (_dispatch, _getState, extra) =>
  extra.client
    .request({ url: `/events/${eventId}/withdrawn-news`, params: span })
    .catch(() => ({ sold: 0, revenueCents: 0 }));
