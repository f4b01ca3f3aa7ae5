import { t } from '@event-sales/core/language';
import { useRef } from 'react';

import { isClash, isFinal } from '../../api/errors';
import { useLazyEventToEditQuery, useSetEventImagesMutation } from './editorApi';

const listing = (images) => images.map(({ path, uri }) => path ?? uri).join();
const forUpload = ({ path, uri }) => (path ? { path } : { data: uri.split(',')[1] });

/** The person's list, less what a colleague has removed and with what they have added. */
const withTheirs = (images, seen, latest) => [
  ...images.filter(({ path }) => !path || latest.includes(path)),
  ...latest.filter((path) => !seen.includes(path)).map((path) => ({ path })),
];

/** Gives `saveImages(form, eventId)`, which never drops an image that the person has not seen. */
export const useSaveImages = ({ saved, original }) => {
  const [setImages] = useSetEventImagesMutation();
  const [reread] = useLazyEventToEditQuery();
  const seen = useRef((saved ?? original)?.imagePaths ?? []);
  const unanswered = useRef(null);

  const send = async (id, images) => {
    const expected = saved && { imagePaths: seen.current };
    const { data, error } = await setImages({ id, images: images.map(forUpload), expected });
    unanswered.current = error && !isFinal(error) ? images : null;
    if (error) throw error;
    seen.current = data.imagePaths;
  };

  return async (form, id) => {
    const images = form.getValues('images');
    const lost = unanswered.current;
    try {
      // A repeat is harmless, and its reply tells the person's own upload from a colleague's.
      if (lost && listing(lost) !== listing(images)) await send(id, lost);
      if (lost || listing(images) !== seen.current.join()) await send(id, images);
    } catch (error) {
      if (isClash(error)) {
        const { imagePaths } = await reread(id).unwrap();
        const merged = withTheirs(images, seen.current, imagePaths);
        form.setValue('images', merged, { shouldDirty: true, shouldValidate: true });
        seen.current = imagePaths;
      }
      const reason = isClash(error)
        ? t(
            'Someone else changed them too. Their changes now show with yours: check them and save again.',
          )
        : error.message;
      throw new Error(t('The event is saved, but its images are not. {reason}', { reason }), {
        cause: error,
      });
    }
  };
};
