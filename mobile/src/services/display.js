import { useKeepAwake } from 'expo-keep-awake';

import { sharedValue } from '../utils/sharedValue';
import { useForeground } from './foreground';

/** True while this screen faces people who must not see money. Alerts then name no amounts. */
export const hidesMoney = sharedValue(false);

const Awake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

/** Keeps the screen on while mounted. A browser drops that with the page, so it is asked anew. */
export const KeepAwake = () => useForeground() && <Awake />;
