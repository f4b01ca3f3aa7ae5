import { useRef } from 'react';

import { useCreateOnce } from '../../api/useCreateOnce';
import {
  useCreateEventMutation,
  useEditEventMutation,
  useSetEventImagesMutation,
} from './editorApi';
import { detailsOf } from './eventForm';

const OTHER_ORGANIZATION =
  'This draft is already saved in the organization you first chose. Choose that one again.';

const listing = (images) => images.map(({ path, uri }) => path ?? uri).join();
const forUpload = ({ path, uri }) => (path ? { path } : { data: uri.split(',')[1] });

/**
 * Stores the details and then the images. A retry after a lost reply or a failed upload edits
 * the draft that the first try made. An edit sends only what changed, so a colleague's other
 * changes stand.
 */
export const useSaveEvent = ({ saved, original }) => {
  const [create] = useCreateEventMutation();
  const createOnce = useCreateOnce(create);
  const [edit] = useEditEventMutation();
  const [setImages] = useSetEventImagesMutation();
  const stored = useRef(saved);

  const saveDetails = async (values) => {
    const details = detailsOf(values, saved);
    const { organizationId } = values;
    stored.current ??= await createOnce({
      ...details,
      organizationId,
      duplicatedFrom: original?.id,
    });
    const before = stored.current;
    if (!saved && before.organizationId !== organizationId) throw new Error(OTHER_ORGANIZATION);

    const { id } = before;
    const changes = Object.entries(details).filter(([field, value]) => before[field] !== value);
    if (changes.length > 0) await edit({ id, ...Object.fromEntries(changes) }).unwrap();
    stored.current = { ...before, ...details };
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
