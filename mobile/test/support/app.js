import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { setAppState } from './phone';

// The real server's replies and messages come when they come, so no act() can wrap them.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

/** Of two controls with one name, the later is the one in the dialog or sheet on top. */
export const tap = async (name, role = 'button') => {
  const controls = await screen.findAllByRole(role, { name });
  // The handler's promise is not awaited: it may be waiting for an answer to a dialog.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
};

/** Starts the whole app with whatever the phone has stored. */
export const launch = async () => {
  render(<App />);
  await act(async () => {});
};

/** Closes the app as a person would, by way of the background. */
export const quit = async () => {
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
};

export const signIn = async (serverUrl, { email, password }) => {
  await type('Server address', serverUrl);
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
  await screen.findByRole('tab', { name: 'Profile' });
};

export const storedText = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
