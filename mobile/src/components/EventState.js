import Notice from './Notice';
import Pill from './Pill';

const STATES = {
  draft: { label: 'Draft', tone: 'muted', icon: 'pencil', words: 'This event is not on sale yet.' },
  closed: { label: 'Closed', tone: 'muted', icon: 'lock', words: 'Sales are closed.' },
  cancelled: {
    label: 'Cancelled',
    tone: 'error',
    icon: 'cancel',
    words: 'This event is cancelled.',
  },
};

// A past event that was filled from a file will never go on sale.
const ENDED_DRAFT = { ...STATES.draft, icon: 'history', words: 'This event has ended.' };

/** `{ label, tone, icon, words }` for an event that is not on sale, and nothing for any other. */
export const eventState = (event) =>
  event?.status === 'draft' && Date.parse(event.endsAt) <= Date.now()
    ? ENDED_DRAFT
    : STATES[event?.status];

/** Closed or cancelled: nothing more will be sold, so no seats, quota or link should be offered. */
export const salesAreOver = (event) => ['closed', 'cancelled'].includes(event?.status);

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
