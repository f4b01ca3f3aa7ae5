import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left to itself, the library fetches its decoder from a public CDN.
const FROM_OUR_SERVER = { overrides: { locateFile: () => decoderUrl }, fireImmediately: true };

// Another frame comes at once, which serves better than trying harder on this one.
const READING = { textMode: 'Plain', tryHarder: false };

const canvas = document.createElement('canvas');
const context = canvas.getContext('2d', { willReadFrequently: true });

export const codesIn = async (video) => {
  await prepareZXingModule(FROM_OUR_SERVER).catch((error) => {
    // Or the next try would get this failed download again.
    purgeZXingModule();
    throw error;
  });
  const { videoWidth: width, videoHeight: height } = video;
  Object.assign(canvas, { width, height });
  context.drawImage(video, 0, 0);
  const found = await readBarcodes(context.getImageData(0, 0, width, height), READING);
  return found.map(({ text }) => text);
};
