/** A browser has no home screen, so it never asks for a widget token. */
export const widget = { isOffered: false };
