import { copyText } from './clipboard';

export const shareText = async (text) => {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};

export const shareFile = async ({ name, type, text, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes ?? text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};

/** Downloads belong to the person, and a page cannot reach them. */
export const removeSharedFiles = async () => {};
