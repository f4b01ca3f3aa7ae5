// The database tells sockets of each change in a group up to this size.
const LARGEST_GROUP = 200;

/** The longest run from the front in which no two requests share a key. */
function takeGroup(waiting, keysOf) {
  const taken = new Set();
  let length = 0;
  while (length < Math.min(waiting.length, LARGEST_GROUP)) {
    const keys = keysOf(waiting[length].request);
    if (keys.some((key) => taken.has(key))) break;
    keys.forEach((key) => taken.add(key));
    length += 1;
  }
  return waiting.splice(0, length);
}

/**
 * Turns `answerAll(shop, requests)` into a function of one request. While a group is under way for
 * a shop, its further requests wait and go together in the next, so a rush takes one lock and one
 * commit a group, and a lone request no delay. Those that share one of `keysOf` go one by one.
 */
export function inGroups(answerAll, keysOf = () => []) {
  const waitingByShop = new Map();

  async function drain(shop, waiting) {
    waitingByShop.set(shop, waiting);
    while (waiting.length > 0) {
      const group = takeGroup(waiting, keysOf);
      const requests = group.map(({ request }) => request);
      const answers = answerAll(shop, requests);
      await Promise.allSettled([answers]);
      // The next group sets off first, so that the database works while these replies are written.
      setImmediate(() => {
        group.forEach(({ resolve }, index) => resolve(answers.then((all) => all[index])));
      });
    }
    waitingByShop.delete(shop);
  }

  return (shop, request) =>
    new Promise((resolve) => {
      if (waitingByShop.has(shop)) waitingByShop.get(shop).push({ request, resolve });
      else drain(shop, [{ request, resolve }]);
    });
}
