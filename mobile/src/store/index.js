import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from '../api/api';
import { createClient } from '../api/client';
import { sessionSecret } from '../services/sessionSecret';
import connection, { serverAnswered, serverUnreachable } from './connectionSlice';
import { endSession } from './sessionActions';
import session, { cacheWiped, selectServerUrl, selectSignedIn } from './sessionSlice';
import { storage, stored } from './stored';

const featureReducers = ({ reducers = {}, keptSlices = [] }) =>
  Object.entries(reducers).map(([key, reducer]) => {
    const wipeable = (state, action) =>
      reducer(cacheWiped.match(action) ? undefined : state, action);
    return [key, keptSlices.includes(key) ? stored(key, wipeable) : wipeable];
  });

// A session stored by 0.2.0 or earlier has no key, and may be signed out before it is given one.
const withSignOutKey = async (state) => {
  if (!state?.signedIn || state.owner.signOutKey) return state;
  const signOutKey = await sessionSecret.signOutKey().catch(() => undefined);
  return { ...state, owner: { ...state.owner, signOutKey } };
};

export const createAppStore = (features) => {
  const extraArgument = {
    client: createClient({
      secret: sessionSecret,
      serverUrl: () => selectServerUrl(store.getState()),
      isSignedIn: () => selectSignedIn(store.getState()),
      onSessionEnded: (error) => store.dispatch(endSession(error)),
      onReply: (reply) => store.dispatch(serverAnswered(reply)),
      onSilence: () => store.dispatch(serverUnreachable()),
    }),
    cleanUps: features.flatMap((feature) => feature.onSignOut ?? []),
    flush: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: {
      ...Object.fromEntries(features.flatMap(featureReducers)),
      ...Object.assign({}, ...features.map((feature) => feature.createReducers?.())),
      session: persistReducer(
        {
          key: 'session',
          storage,
          blacklist: ['notice'],
          timeout: 0,
          migrate: withSignOutKey,
        },
        session,
      ),
      connection: stored('connection', connection, { whitelist: ['syncedAt'] }),
    },
    // The development checks walk the whole cache on each action, which a rush of sales outruns.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(...features.flatMap((feature) => feature.middleware ?? []), api.middleware),
    devTools: __DEV__,
  });
  // The token travels while the first screen is drawn. A failure is left to that screen's requests.
  const askForToken = () => {
    if (selectSignedIn(store.getState())) extraArgument.client.tokens.current().catch(() => null);
  };
  const persistor = persistStore(store, null, askForToken);
  return { store, persistor };
};
