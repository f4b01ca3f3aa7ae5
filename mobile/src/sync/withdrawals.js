import { selectProfile } from '../api/profileApi';
import { selectEntries, withdrawn } from './cache';
import { askAgain } from './refetching';

const confirm =
  ([cacheKey, { endpointName, originalArgs }]) =>
  async (dispatch) => {
    const { error } = await dispatch(askAgain(endpointName, originalArgs));
    if (error) dispatch(withdrawn(cacheKey));
  };

/**
 * Once the profile says that the person has lost a role or an event, every cached reply, shown or
 * not, is fetched again. Any that the server does not give anew leaves the screen and the phone.
 */
export const confirmAfterLostRights = (store) => (next) => (action) => {
  const before = selectProfile(store.getState());
  const result = next(action);
  const after = selectProfile(store.getState());
  if (before && after && before.rightsVersion !== after.rightsVersion) {
    Object.entries(selectEntries(store.getState()))
      .filter(([, { endpointName }]) => endpointName !== 'profile')
      .forEach((entry) => store.dispatch(confirm(entry)));
  }
  return result;
};
