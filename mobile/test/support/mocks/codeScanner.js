import { createElement } from 'react';

/** The native side of modules/code-scanner, as `expo` hands it out. */
export const CodeScanner = { requestAccess: jest.fn(async () => true) };

export const requireNativeModule = (name) => ({ CodeScanner })[name];

export const requireNativeView = (name) => (props) =>
  createElement(name, { testID: name, ...props });
