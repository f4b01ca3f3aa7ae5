import { api } from '../api/api';
import { serverAnswered } from '../api/reachability';
import { watchForeground } from '../services/foreground';
import { watchNetwork } from '../services/network';
import { networkChanged, selectOffline } from '../store/connectionSlice';
import { reportSignOut } from '../store/sessionActions';

const PROBE_EVERY_MS = 2000;

const probe = () => (dispatch, _getState, extra) =>
  extra.client.request({ url: '/health', anonymous: true }).then(
    () => dispatch(serverAnswered()),
    // Still down: the next probe follows.
    () => {},
  );

/** Keeps the connection slice true, and refetches on return. Returns how to stop. */
export const watchConnection = ({ store, persistor }) => {
  const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;
  let offline = false;
  let probing = false;
  let inForeground = true;

  const retryServer = async () => {
    const { hasNetwork, reachable } = store.getState().connection;
    if (probing || !hasNetwork || !inForeground) return;
    probing = true;
    if (!reachable) await store.dispatch(probe());
    if (store.getState().session.signOutUnreported) await store.dispatch(reportSignOut());
    probing = false;
  };
  const timer = setInterval(retryServer, PROBE_EVERY_MS);

  const stops = [
    () => clearInterval(timer),
    store.subscribe(() => {
      if (selectOffline(store.getState()) === offline) return;
      offline = !offline;
      store.dispatch(offline ? onOffline() : onOnline());
    }),
    watchNetwork((hasNetwork) => {
      store.dispatch(networkChanged(hasNetwork));
      retryServer();
    }),
    watchForeground((foreground) => {
      inForeground = foreground;
      store.dispatch(foreground ? onFocus() : onFocusLost());
      if (!foreground) persistor.flush();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
