/** A shop's address with one parameter set, in place of any value that it had. */
export const shopLink = (shopUrl, name, value) =>
  shopUrl.replace(/^([^?#]*)\??([^#]*)/, (_whole, address, query) => {
    const others = query.split('&').filter((pair) => pair && !pair.startsWith(`${name}=`));
    return `${address}?${[...others, `${name}=${encodeURIComponent(value)}`].join('&')}`;
  });
