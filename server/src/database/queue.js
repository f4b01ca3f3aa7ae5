/**
 * Each lane's share of the database's time while others want it too. A lane that has had less than
 * its share goes next, so a checkout waits only for the work under way, and no lane starves.
 */
const SHARES = { checkout: 16, write: 4, read: 2, bulk: 1 };
// Longer than this, the work was waiting for a lock or a slow reader, which is no use of the database.
const MOST_CHARGED_MS = 250;

/** Lets work at `places` connections: in order within a lane, and by `SHARES` among the lanes. */
export function createQueue({ places, patienceMs }) {
  const lanes = Object.fromEntries(
    Object.entries(SHARES).map(([name, share]) => [
      name,
      { share, waiting: new Set(), running: 0, clock: 0, usedAt: -Infinity },
    ]),
  );
  const keptForCheckout = Math.floor(places / 5);
  const mostForBulk = Math.ceil(places / 4);
  let running = 0;
  let clock = 0;

  function hasRoom(lane) {
    if (running === places) return false;
    if (lane === lanes.checkout) return true;
    if (lane === lanes.bulk && lane.running === mostForBulk) return false;
    return running - lanes.checkout.running < places - keptForCheckout;
  }

  const nextLane = () =>
    Object.values(lanes)
      .filter((lane) => lane.waiting.size > 0 && hasRoom(lane))
      .sort((a, b) => a.clock - b.clock)[0];

  function admitNext() {
    const [next] = nextLane()?.waiting ?? [];
    next?.();
  }

  function occupy(lane) {
    const startedAt = performance.now();
    clock = Math.max(clock, lane.clock);
    running += 1;
    lane.running += 1;
    return function leave() {
      lane.usedAt = performance.now();
      lane.clock += Math.min(lane.usedAt - startedAt, MOST_CHARGED_MS) / lane.share;
      running -= 1;
      lane.running -= 1;
      // A request's next statement is a moment away, and should not wait for a second long step.
      if (nextLane() === lanes.bulk) setImmediate(admitNext);
      else admitNext();
    };
  }

  const wait = (lane) =>
    new Promise((resolve, reject) => {
      const deadline = setTimeout(() => {
        lane.waiting.delete(admit);
        reject(new Error('no connection came free in time'));
      }, patienceMs);
      function admit() {
        lane.waiting.delete(admit);
        clearTimeout(deadline);
        resolve(occupy(lane));
      }
      lane.waiting.add(admit);
      admitNext();
    });

  return {
    /** Resolves, once there is a place, to the function that gives it back. */
    enter(name) {
      const lane = lanes[name];
      // A lane saves nothing up while it is empty.
      if (lane.waiting.size === 0) lane.clock = Math.max(lane.clock, clock);
      return hasRoom(lane) && !nextLane() ? Promise.resolve(occupy(lane)) : wait(lane);
    },
    unusedForMs: (name) =>
      lanes[name].waiting.size > 0 ? 0 : performance.now() - lanes[name].usedAt,
  };
}
