/** expo-image keeps no cache in a browser. */
export const clearImageCache = async () => {};
