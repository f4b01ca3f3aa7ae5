import { useRef } from 'react';

import { useChangedFields } from '../../api/useChangedFields';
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
 * the draft that the first try made.
 */
export const useSaveEvent = ({ saved, original }) => {
  const [create] = useCreateEventMutation();
  const createOnce = useCreateOnce(create);
  const [edit] = useEditEventMutation();
  const [setImages] = useSetEventImagesMutation();
  const changedFields = useChangedFields();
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
    const changes = changedFields(before, details);
    if (changes) await edit({ id, ...changes }).unwrap();
    return id;
  };

  return async (values) => {
    const id = await saveDetails(values);
    const images = ((saved ?? original)?.imagePaths ?? []).join();
    if (!changedFields({ images }, { images: listing(values.images) })) return;
    await setImages({ id, images: values.images.map(forUpload) })
      .unwrap()
      .catch((error) => {
        throw new Error(`The event is saved, but its images are not. ${error.message}`);
      });
  };
};
