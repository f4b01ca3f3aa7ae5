/** A phone has all of the app's files, and its store replaces them. */
export const appFiles = { keep: null, reload: null, useReplaced: () => false };
