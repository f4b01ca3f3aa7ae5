import { configureStore } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';

import { profileApi, selectProfile, storeProfile } from '../src/api/profileApi';

test('a fetch read before a save does not undo it', async () => {
  const before = { id: 'marta', followedEventId: null };
  const after = { id: 'marta', followedEventId: 'a' };
  const answers = [];
  const request = async ({ method }) =>
    method === 'PUT' ? after : new Promise((answer) => answers.push(answer));
  const store = configureStore({
    reducer: { api: profileApi.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: { client: { request } } } }).concat(profileApi.middleware),
  });
  const { profile, updateProfile } = profileApi.endpoints;
  store.dispatch(storeProfile(before));

  const fetching = store.dispatch(profile.initiate(undefined, { forceRefetch: true }));
  await store.dispatch(updateProfile.initiate({ followedEventId: 'a' }));
  await waitFor(() => expect(selectProfile(store.getState())).toEqual(after));
  answers[0](before);
  await fetching;
  await waitFor(() => expect(answers).toHaveLength(2));
  expect(selectProfile(store.getState())).toEqual(after);
});
