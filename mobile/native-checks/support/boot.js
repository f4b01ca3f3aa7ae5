import vm from 'node:vm';
import { readJson } from './app.js';
import { nativeSide } from './nativeSide.js';

// Node has more of the language's options than a phone's engine has.
const AS_HERMES = `
  delete globalThis.WebAssembly;
  delete Intl.NumberFormat.prototype.formatToParts;
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
  }`;
const MODULE_END = /\},(\d+),(\[[\dnul,]*\])\);$/gm;
const GIVE_UP_AFTER_MS = 60_000;

/** The numbers of the project's own modules in a bundle, and of all that they import. */
function ownModules({ code, map }) {
  const modules = [...code.matchAll(MODULE_END)];
  // The map lists the polyfills, and then each module in the bundle's order.
  const sources = map.sources.slice(-modules.length);
  return modules
    .filter((_module, place) => !sources[place].includes('node_modules'))
    .flatMap(([, id, imports]) => [Number(id), ...JSON.parse(imports)]);
}

function stoppableTimers() {
  const timers = [];
  const kept =
    (start) =>
    (...details) =>
      timers.push(start(...details));
  const stop = (id) => clearTimeout(timers[id - 1]);
  return {
    stopAll: () => timers.forEach(clearTimeout),
    globals: {
      setTimeout: kept(setTimeout),
      setInterval: kept(setInterval),
      requestAnimationFrame: kept((draw) => setTimeout(() => draw(performance.now()), 16)),
      clearTimeout: stop,
      clearInterval: stop,
      cancelAnimationFrame: stop,
    },
  };
}

/**
 * Starts a release bundle as a newly installed app on `{ platform, locale }`, and waits until it
 * draws `words`. Then it loads the modules that were left for later. It rejects with the first error
 * that is thrown or logged.
 */
export async function boot(bundle, device, words) {
  const timers = stoppableTimers();
  const errors = [];
  let phone;
  try {
    await new Promise((resolve) => {
      const onError = (error) => resolve(errors.push(error));
      const onText = (text) => text === words && setImmediate(resolve);
      timers.globals.setTimeout(
        onError,
        GIVE_UP_AFTER_MS,
        new Error(`The app never drew "${words}"`),
      );
      phone = vm.createContext({ ...nativeSide(device, { onText, onError }), ...timers.globals });
      vm.runInContext(AS_HERMES, phone);
      vm.runInContext(bundle.code, phone, { filename: `${device.platform}.bundle` });
      if (errors.length > 0) return;
      phone.RN$AppRegistry.runApplication(readJson('app.json').name, {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
    });
    ownModules(bundle).forEach((id) => errors.length === 0 && phone.__r(id));
    if (errors.length > 0) throw errors[0];
  } finally {
    timers.stopAll();
  }
}
