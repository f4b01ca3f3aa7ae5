/** The event's shop address with the seller's code added to whatever query it has. */
export const sellerLink = ({ shopUrl, sellerCode }) =>
  shopUrl.replace(
    /^[^#]*/,
    (address) => `${address}${address.includes('?') ? '&' : '?'}sellerCode=${sellerCode}`,
  );
