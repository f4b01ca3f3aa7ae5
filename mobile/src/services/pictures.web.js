import { shareFile } from './share';

const SHARPNESS = 3;

const capture = async ({ name, view }) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const isElsewhere = (element) =>
    document.body.contains(element) && !element.contains(view) && !view.contains(element);
  const canvas = await html2canvas(view, {
    scale: SHARPNESS,
    backgroundColor: null,
    logging: false,
    ignoreElements: isElsewhere,
  });
  const picture = await new Promise((resolve) => canvas.toBlob(resolve));
  return new File([picture], `${name}.png`, { type: picture.type });
};

const download = (files) =>
  Promise.all(files.map((file) => shareFile({ name: file.name, type: file.type, bytes: file })));

export const sharePictures = async (pictures) => {
  const files = [];
  for (const picture of pictures) files.push(await capture(picture));
  if (!navigator.canShare?.({ files })) return download(files);
  // Safari refuses its share sheet if drawing has taken too long since the tap.
  await navigator.share({ files }).catch((error) => error.name === 'AbortError' || download(files));
};
