// A stand-in for what React Native, Expo and the libraries' native halves give a bundle.
import { EventEmitter } from 'node:events';

const nothing = () => {};
// Libraries look for these, and do without.
const ABSENT = [
  'EXDevLauncher',
  'ExpoGo',
  'ExpoObserve',
  'NativeModulesProxy',
  'NativePerformanceCxx',
  'NativeUnimoduleProxy',
];
const NO_METHODS = ['then', 'toJSON', '$$typeof', '__esModule'];

/** Beside its `members`, it has every method that is asked for, and those do nothing. */
const inert = (members) =>
  new Proxy(
    { getConstants: () => ({}), ...members },
    {
      get: (known, name) =>
        name in known || typeof name === 'symbol' || NO_METHODS.includes(name)
          ? known[name]
          : nothing,
    },
  );

/** Every module exists, but for the absent. linking.test.js checks that the libraries are linked. */
const registryOf = (modules) =>
  new Proxy(
    {},
    {
      get: (made, name) => (ABSENT.includes(name) ? null : (made[name] ??= inert(modules[name]))),
    },
  );

const constants = (values) => ({ ...values, getConstants: () => values });

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const WINDOW = {
  frame: { x: 0, y: 0, width: SCREEN.width, height: SCREEN.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const reactNativeModules = (platform) => ({
  PlatformConstants: constants({
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    ...(platform === 'ios'
      ? { osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone' }
      : { Version: 36, Release: '16', Model: 'Pixel 9', uiMode: 'normal' }),
  }),
  DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
  AppState: constants({ initialAppState: 'active' }),
  I18nManager: constants({ isRTL: false, localeIdentifier: 'en_GB' }),
  NativeMicrotasksCxx: { queueMicrotask },
  LinkingManager: { getInitialURL: async () => null },
  IntentAndroid: { getInitialURL: async () => null },
  RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) },
  RNAsyncStorage: {
    legacy_multiGet: async (keys) => keys.map((key) => [key, null]),
  },
});

class SharedObject extends EventEmitter {}

const expo = (locale) => ({
  EventEmitter,
  SharedObject,
  SharedRef: class extends SharedObject {},
  NativeModule: class extends EventEmitter {},
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: registryOf({
    ExpoLocalization: {
      getLocales: () => [
        { languageTag: locale, languageCode: locale.slice(0, 2), regionCode: locale.slice(3) },
      ],
      addListener: () => ({ remove: nothing }),
    },
    ExpoFetchModule: { NativeRequest: SharedObject, NativeResponse: SharedObject },
  }),
});

/** The renderer. It lays nothing out, and tells `onText` of each text that the app draws. */
function fabric(onText) {
  let sendEvent;
  const copy = (node) => ({ ...node });
  return inert({
    registerEventHandler: (handler) => (sendEvent = handler),
    createNode(tag, name, _root, props, instance) {
      if (name === 'RCTRawText') onText(props.text);
      if (name === 'RNCSafeAreaProvider')
        setImmediate(sendEvent, instance, 'topInsetsChange', WINDOW);
      return { tag };
    },
    cloneNodeWithNewChildren: copy,
    cloneNodeWithNewProps: copy,
    cloneNodeWithNewChildrenAndProps: copy,
  });
}

/** The globals that a phone sets before it runs a bundle, but for timers. */
export const nativeSide = ({ platform, locale }, { onText, onError }) => ({
  RN$Bridgeless: true,
  RN$useAlwaysAvailableJSErrorHandling: true,
  RN$handleException(error) {
    onError(error);
    return true;
  },
  RN$registerCallableModule: nothing,
  HermesInternal: { hasPromise: () => true },
  nativeLoggingHook: (message, level) => level >= 3 && onError(new Error(message)),
  nativePerformanceNow: () => performance.now(),
  nativeModuleProxy: registryOf(reactNativeModules(platform)),
  nativeFabricUIManager: fabric(onText),
  __nativeComponentRegistry__hasComponent: () => true,
  __workletsModuleProxy: new Proxy({}, { get: () => () => inert() }),
  __reanimatedModuleProxy: inert(),
  expo: expo(locale),
  TextEncoder,
  atob,
  btoa,
});
