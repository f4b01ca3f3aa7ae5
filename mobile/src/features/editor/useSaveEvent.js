import { useRef } from 'react';

import {
  useCreateEventMutation,
  useEditEventMutation,
  useSetEventImagesMutation,
} from './editorApi';
import { detailsOf } from './eventForm';

const listing = (images) => images.map(({ path, uri }) => path ?? uri).join();
const forUpload = ({ path, uri }) => (path ? { path } : { data: uri.split(',')[1] });

/**
 * Stores the details and then the images. A retry after a failed upload edits the draft that the
 * first try made. An edit sends only what changed, so a colleague's other changes stand.
 */
export const useSaveEvent = ({ saved, original }) => {
  const [create] = useCreateEventMutation();
  const [edit] = useEditEventMutation();
  const [setImages] = useSetEventImagesMutation();
  const stored = useRef(saved);

  const saveDetails = async (values) => {
    const details = detailsOf(values, saved);
    const before = stored.current;
    const changes = Object.entries(details).filter(([field, value]) => before?.[field] !== value);
    const { id } = await (
      before
        ? edit({ id: before.id, ...Object.fromEntries(changes) })
        : create({
            ...details,
            organizationId: values.organizationId,
            duplicatedFrom: original?.id,
          })
    ).unwrap();
    stored.current = { id, ...details };
    return id;
  };

  return async (values) => {
    const id = await saveDetails(values);
    if (listing(values.images) === ((saved ?? original)?.imagePaths ?? []).join()) return;
    await setImages({ id, images: values.images.map(forUpload) })
      .unwrap()
      .catch((error) => {
        throw new Error(`The event is saved, but its images are not. ${error.message}`);
      });
  };
};
