/** A page reads a chosen photo in memory, and makes no copy of it. */
export const removePickedPhotos = async () => {};
