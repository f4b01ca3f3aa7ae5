import { t, worded } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { useRef } from 'react';

import { useEditSaver } from '../../components';
import { useCreateEvent, useEditEventMutation, useLazyEventToEditQuery } from './editorApi';
import { detailsOf, savedValues } from './eventForm';
import { useSaveImages } from './useSaveImages';

const ALREADY_SAVED = worded({
  organization: () =>
    t('This draft is already saved in the organization you first chose. Choose that one again.'),
  team: () =>
    t(
      'This draft is already saved with your first choice of team. Switch back, then change the team from its dashboard.',
    ),
});

const describe = {
  startsAt: ({ startsAt, timezone }) => formatDateTime(startsAt, timezone),
  endsAt: ({ endsAt, timezone }) => formatDateTime(endsAt, timezone),
};

/**
 * Gives `save(form, values)`, which stores the details and then the images, and resolves to the
 * event's id. A retry after a lost reply or a failed upload edits the draft that the first try made.
 */
export const useSaveEvent = ({ saved, original }) => {
  const createOnce = useCreateEvent();
  const [edit] = useEditEventMutation();
  const [reread] = useLazyEventToEditQuery();
  const stored = useRef(saved);
  const saveImages = useSaveImages({ saved, original });
  const saveEdit = useEditSaver({
    send: (changes) => edit({ id: stored.current.id, ...changes }).unwrap(),
    reread: () => reread(stored.current.id).unwrap(),
    toFields: savedValues,
    describe,
    isNew: !saved,
  });

  return async (form, values) => {
    const details = detailsOf(values, saved);
    const { organizationId, copyTeam } = values;
    stored.current ??= await createOnce({
      ...details,
      organizationId,
      ...(original && { duplicatedFrom: original.id, copyTeam }),
    });
    const before = stored.current;
    if (!saved && before.organizationId !== organizationId)
      throw new Error(ALREADY_SAVED.organization);
    if (original && before.copyTeam !== copyTeam) throw new Error(ALREADY_SAVED.team);
    await saveEdit(form, before, details);
    await saveImages(form, before.id);
    return before.id;
  };
};
