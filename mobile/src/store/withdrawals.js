import { api } from '../api/api';
import { selectProfile } from '../api/profileApi';
import { withdrawn } from './queryCache';

const confirm =
  ([queryCacheKey, { endpointName, originalArgs }]) =>
  async (dispatch) => {
    // A request under way may have been read before the change, so it does not count.
    await dispatch(api.util.getRunningQueryThunk(endpointName, originalArgs));
    const options = { subscribe: false, forceRefetch: true };
    const { error } = await dispatch(api.endpoints[endpointName].initiate(originalArgs, options));
    if (error) dispatch(withdrawn(queryCacheKey));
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
    Object.entries(store.getState().api.queries)
      .filter(([, { endpointName }]) => endpointName !== 'profile')
      .forEach((entry) => store.dispatch(confirm(entry)));
  }
  return result;
};
