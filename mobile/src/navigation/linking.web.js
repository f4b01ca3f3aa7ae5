import { getPathFromState, getStateFromPath } from '@react-navigation/native';

import { linkConfig } from './linkConfig';

// A link's token travels in the fragment, which a browser never sends to a server or its logs.
export const linking = {
  prefixes: [],
  config: { ...linkConfig, path: 'app' },
  getStateFromPath: (path, config) => {
    const [page] = path.split('#');
    const { hash } = window.location;
    return getStateFromPath(hash ? `${page.split('?')[0]}?${hash.slice(1)}` : page, config);
  },
  getPathFromState: (state, config) => {
    const path = getPathFromState(state, config);
    return /[?&]token=/.test(path) ? path.replace('?', '#') : path;
  },
};
