import { act } from '@testing-library/react-native';

/** Waits for the server, while the app's own timers and replies go on updating its screens. */
export const meanwhile = (request) => act(() => request);
