import { chooseFile } from './fileInput.web';

const documentOf = (file) => ({ name: file.name, size: file.size, lend: (send) => send(file) });

export const pickDocument = async () => {
  const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
  return file && documentOf(file);
};

export const takesDrops = true;

/** Calls `onDrop` with a file that is dropped anywhere on the page, until the result is called. */
export const watchDrops = (onDrop) => {
  const watching = new AbortController();
  const listener = (event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') onDrop(documentOf(event.dataTransfer.files[0]));
  };
  for (const type of ['dragover', 'drop']) {
    window.addEventListener(type, listener, { signal: watching.signal });
  }
  return () => watching.abort();
};
