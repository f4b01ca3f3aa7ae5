// The database tells sockets of each change in a group up to this size.
const LARGEST_GROUP = 200;
const SMALLEST_EARLY_GROUP = 8;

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
  const lines = new Map();

  // A second group waits for the lock inside the database, which so never idles between two.
  // It must be larger than the first, so that groups grow until two hold all of a rush.
  const isDue = ({ waiting, underWay }) =>
    underWay.length === 0
      ? waiting.length > 0
      : underWay.length === 1 &&
        waiting.length >= Math.max(underWay[0].length + 1, SMALLEST_EARLY_GROUP);

  async function sendIfDue(shop, line) {
    if (!isDue(line)) return;
    const group = takeGroup(line.waiting, keysOf);
    line.underWay.push(group);
    const requests = group.map(({ request }) => request);
    const answers = answerAll(shop, requests);
    await Promise.allSettled([answers]);
    line.underWay.splice(line.underWay.indexOf(group), 1);
    sendIfDue(shop, line);
    if (line.underWay.length === 0) lines.delete(shop);
    // The next group has set off first, so that the database works while these replies are written.
    setImmediate(() => {
      group.forEach(({ resolve }, index) => resolve(answers.then((all) => all[index])));
    });
  }

  return (shop, request) =>
    new Promise((resolve) => {
      if (!lines.has(shop)) lines.set(shop, { waiting: [], underWay: [] });
      lines.get(shop).waiting.push({ request, resolve });
      sendIfDue(shop, lines.get(shop));
    });
}
