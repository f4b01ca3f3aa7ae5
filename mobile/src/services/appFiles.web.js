import { sharedValue } from '../utils/sharedValue';

// Plain HTTP has none.
const workers = navigator.serviceWorker;

export const replaced = sharedValue(false);
let servedBy = workers?.controller;
workers?.addEventListener('controllerchange', () => {
  // The first worker only stores the release that is already running.
  if (servedBy) replaced.set(true);
  servedBy = workers.controller;
});

let loadRest;
/** The web build says here how to load what its first download leaves out. */
export const keepWith = (load) => {
  loadRest = load;
};

const untilInstalled = async (worker) => {
  while (worker && !['activated', 'redundant'].includes(worker.state)) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
};

const textAt = async (url) => (await fetch(url, { cache: 'no-store' })).text();

/** The worker answers only for the exact address, so the one with a query reaches the server. */
const storesServersRelease = async () =>
  (await textAt('/app/index.html')) === (await textAt('/app/index.html?from=server'));

export const appFiles = {
  /** Loads the remaining screens, and has the server's release stored for a start with no network. */
  keep: async () => {
    await loadRest();
    const stored = await workers?.getRegistration('/app/');
    await (stored ? stored.update() : workers?.register('/app/sw.js'));
  },

  /** The worker would answer a reload with the stored release, so the new one is stored first. */
  reload: async () => {
    const stored = await workers?.getRegistration('/app/');
    await stored?.update();
    await untilInstalled(stored?.installing ?? stored?.waiting);
    // An update that was already under way may have failed and left no worker to watch.
    // Not translated: the notice has its own words for a failure.
    if (!(await storesServersRelease())) throw new Error('The new release was not stored whole');
    location.reload();
  },

  useReplaced: replaced.use,
};
