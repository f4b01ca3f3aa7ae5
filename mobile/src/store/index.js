import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from '../api/api';
import { createClient } from '../api/client';
import { sessionSecret } from '../services/sessionSecret';
import connection from './connectionSlice';
import { boundedQueries, cacheReducer, keepUnusedEntries } from './queryCache';
import { endSession } from './sessionActions';
import session, { cacheWiped, selectServerUrl, selectSignedIn } from './sessionSlice';
import { confirmAfterLostRights } from './withdrawals';

/** Raise this when a stored reply or slice changes shape: the old cache is then dropped. */
const CACHE_VERSION = 1;

const cached = (key, reducer, options) =>
  persistReducer(
    {
      key,
      storage: AsyncStorage,
      version: CACHE_VERSION,
      migrate: async (stored) => (stored?._persist.version === CACHE_VERSION ? stored : undefined),
      throttle: 1000,
      timeout: 0,
      ...options,
    },
    reducer,
  );

const featureReducers = ({ reducers = {}, keptSlices = [] }) =>
  Object.entries(reducers).map(([key, reducer]) => {
    const wipeable = (state, action) =>
      reducer(cacheWiped.match(action) ? undefined : state, action);
    return [key, keptSlices.includes(key) ? cached(key, wipeable) : wipeable];
  });

export const createAppStore = (features) => {
  const keptEndpoints = ['profile', ...features.flatMap((feature) => feature.keptEndpoints ?? [])];
  const extraArgument = {
    client: createClient({
      secret: sessionSecret,
      serverUrl: () => selectServerUrl(store.getState()),
      isSignedIn: () => selectSignedIn(store.getState()),
      onSessionEnded: (error) => store.dispatch(endSession(error)),
    }),
    cleanUps: features.flatMap((feature) => feature.onSignOut ?? []),
    flush: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: {
      ...Object.fromEntries(features.flatMap(featureReducers)),
      session: persistReducer(
        { key: 'session', storage: AsyncStorage, blacklist: ['notice'], timeout: 0 },
        session,
      ),
      connection: cached('connection', connection, { whitelist: ['syncedAt'] }),
      api: cached('api', cacheReducer, {
        whitelist: ['queries'],
        transforms: [boundedQueries(keptEndpoints)],
        stateReconciler: false,
      }),
    },
    // The development checks walk the whole cache on each action, which a rush of sales outruns.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(
        keepUnusedEntries(keptEndpoints),
        confirmAfterLostRights,
        ...features.flatMap((feature) => feature.middleware ?? []),
        api.middleware,
      ),
    devTools: __DEV__,
  });
  const persistor = persistStore(store);
  return { store, persistor };
};
