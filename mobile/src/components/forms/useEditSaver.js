import { t } from '@event-sales/core/language';
import { useRef } from 'react';

import { isClash, isFinal } from '../../api/errors';

const QUOTED_LENGTH = 80;

const valuesFor = (fields, valueOf) =>
  Object.fromEntries(fields.map((field) => [field, valueOf(field)]));

const changedTo = (text) => {
  if (text === '') return t('Someone else has cleared this');
  const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
  return t('Someone else has changed this to “{text}”', { text: quoted });
};

/**
 * Gives `save(form, opened, wanted)`, which sends only the fields that the person changed or
 * retyped, each with the value they last saw. If a colleague changed one too, it refuses with
 * their value, and a second save replaces it.
 *
 * `send(body)` stores an edit, `reread()` fetches the thing, `toFields(thing)` gives its form
 * values, and `describe[field](thing)` words any of those that do not read well as they are.
 * `isNew` says that the form itself created the thing, with all that had been typed by then.
 */
export const useEditSaver = ({ send, reread, toFields = (thing) => thing, describe, isNew }) => {
  const learnt = useRef({});
  // After a lost reply, the server may hold any of these edits.
  const unanswered = useRef([]);

  const clashOver = (form, fields, theirs) => {
    const values = toFields(theirs);
    const takeTheirs = (field) => form.setValue(field, values[field], { shouldValidate: true });
    return {
      message: t(
        'Nothing was saved: someone else changed the marked fields while you were editing. Save again to use yours.',
      ),
      fields: valuesFor(fields, (field) =>
        changedTo(describe?.[field]?.(theirs) ?? String(values[field])),
      ),
      remedy: { label: t('Use their changes'), onPress: () => fields.forEach(takeTheirs) },
    };
  };

  const save = async (form, opened, wanted) => {
    const fields = Object.keys(wanted).filter(
      (field) =>
        wanted[field] !== opened[field] ||
        (!isNew && form.wasEdited(field)) ||
        [learnt.current, ...unanswered.current].some((edit) => field in edit),
    );
    if (fields.length === 0) return;
    const changes = valuesFor(fields, (field) => wanted[field]);
    const seen = { ...opened, ...learnt.current };
    try {
      await send({ ...changes, expected: valuesFor(fields, (field) => seen[field]) });
      Object.assign(learnt.current, changes);
    } catch (error) {
      if (!isFinal(error)) unanswered.current.push(changes);
      if (!isClash(error)) throw error;

      const latest = await reread();
      const moved = Object.keys(error.fields).filter((field) => latest[field] !== seen[field]);
      if (moved.length === 0) throw error;
      Object.assign(
        learnt.current,
        valuesFor(moved, (field) => latest[field]),
      );
      const isOwn = (field) => unanswered.current.some((edit) => edit[field] === latest[field]);
      const clashes = moved.filter((field) => !isOwn(field));
      if (clashes.length === 0) return save(form, opened, wanted);
      throw clashOver(form, clashes, {
        ...latest,
        ...wanted,
        ...valuesFor(clashes, (field) => latest[field]),
      });
    }
  };
  return save;
};
