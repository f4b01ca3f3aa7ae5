import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

import { linkConfig } from './linkConfig';

// A link's token travels in the fragment, which a browser never sends to a server or its logs.
export const linking = {
  prefixes: [],
  config: { ...linkConfig, path: 'app' },
  getStateFromPath: (path, config) => {
    const [page] = path.split('#');
    const { hash } = window.location;
    const state = getStateFromPath(hash ? `${page.split('?')[0]}?${hash.slice(1)}` : page, config);
    // A route that remembers the path it was read from has that path written to the address bar.
    if (state) delete findFocusedRoute(state).path;
    return state;
  },
  getPathFromState: (state, config) => {
    const path = getPathFromState(state, config);
    return /[?&]token=/.test(path) ? path.replace('?', '#') : path;
  },
};
