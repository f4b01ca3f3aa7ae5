import { setupListeners } from '@reduxjs/toolkit/query/react';

import { isUnreachable } from '../api/errors';
import { isForeground, watchForeground } from '../services/foreground';
import { watchNetwork } from '../services/network';
import { networkChanged, selectOffline, serverUnreachable } from '../store/connectionSlice';
import { reportSignOuts } from '../store/sessionActions';

const PROBE_EVERY_MS = 2000;
// The device is usually right that it has no network, but it can miss the network's return.
const PROBE_WITHOUT_NETWORK_EVERY_MS = 10_000;

/** The client reports any reply. Silence counts too if the socket is failing as well. */
const probe = () => (dispatch, getState, extra) =>
  extra.client.request({ url: '/health', anonymous: true }).catch((error) => {
    if (isUnreachable(error) && getState().connection.liveDown) dispatch(serverUnreachable());
  });

const isProbeDue = ({ networkLostAt, reachable, liveDown, spreadMs }, probedAt) => {
  if (networkLostAt !== null) {
    return Date.now() - Math.max(networkLostAt, probedAt) >= PROBE_WITHOUT_NETWORK_EVERY_MS;
  }
  // A busy server's phones return in turns, as their sockets do.
  return liveDown ? spreadMs === 0 : !reachable;
};

/** Keeps the connection slice true, and refetches on return. Returns how to stop. */
export const watchConnection = ({ store, persistor }) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let offline = false;
    let probing = false;
    let probedAt = 0;

    const retryServer = async () => {
      if (probing || !isForeground()) return;
      probing = true;
      if (isProbeDue(store.getState().connection, probedAt)) {
        probedAt = Date.now();
        await dispatch(probe());
      }
      if (store.getState().connection.networkLostAt === null) await dispatch(reportSignOuts());
      probing = false;
    };
    const timer = setInterval(retryServer, PROBE_EVERY_MS);

    const stops = [
      () => clearInterval(timer),
      store.subscribe(() => {
        if (selectOffline(store.getState()) === offline) return;
        offline = !offline;
        dispatch(offline ? onOffline() : onOnline());
      }),
      watchNetwork((hasNetwork) => {
        dispatch(networkChanged(hasNetwork));
        retryServer();
      }),
      watchForeground((foreground) => {
        dispatch(foreground ? onFocus() : onFocusLost());
        if (!foreground) persistor.flush();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  });
