import { isPastDraft } from '@event-sales/core/availability';
import { t, worded } from '@event-sales/core/language';

import Notice from './Notice';
import Pill from './Pill';

const STATES = {
  draft: worded({
    label: () => t('Draft'),
    tone: 'muted',
    icon: 'pencil',
    words: () => t('This event is not on sale yet.'),
  }),
  closed: worded({
    label: () => t('Closed'),
    tone: 'muted',
    icon: 'lock',
    words: () => t('Sales are closed.'),
  }),
  cancelled: worded({
    label: () => t('Cancelled'),
    tone: 'error',
    icon: 'cancel',
    words: () => t('This event is cancelled.'),
  }),
};

const PAST_DRAFT = worded({
  label: () => t('Draft'),
  tone: 'muted',
  icon: 'history',
  words: () => t('This event has ended.'),
});

/** `{ label, tone, icon, words }` for an event that is not on sale, and nothing for any other. */
export const eventState = (event) =>
  event && isPastDraft(event) ? PAST_DRAFT : STATES[event?.status];

/** For the top of a screen about one event. It draws nothing while the event is on sale. */
export const EventStateNote = ({ event }) => {
  const state = eventState(event);
  return state ? (
    <Notice tone={state.tone} icon={state.icon}>
      {state.words}
    </Notice>
  ) : null;
};

/** The same for a row or card. */
export const EventStatePill = ({ event }) => {
  const state = eventState(event);
  return state ? <Pill label={state.label} tone={state.tone} /> : null;
};
