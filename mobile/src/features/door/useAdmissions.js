import { t } from '@event-sales/core/language';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';

import { isFinal } from '../../api/errors';
import { attempt, confirm } from '../../components';
import { holderOf } from '../tickets';
import { useCheckInMutation, useUndoCheckInMutation } from './doorApi';
import { admittedVerdict, CHECKING, refusedVerdict } from './verdicts';

// The key of each request that got no answer, so that asking again says "admitted". Unlike other
// writes it is never repeated unasked: that would use up the ticket of someone who was turned away.
const unanswered = new Map();

export const forgetUnanswered = () => unanswered.clear();

/**
 * `admit({ code })` or `admit({ orderId, quantity })` asks the server, one at a time, and sets
 * `verdict`. If nothing has the code, `isName()` may resolve to true to leave the verdict out.
 */
export const useAdmissions = (eventId) => {
  const [checkIn] = useCheckInMutation();
  const [undoCheckIn] = useUndoCheckInMutation();
  const [verdict, setVerdict] = useState(null);
  const [lastAdmitted, setLastAdmitted] = useState(null);
  const queue = useRef(Promise.resolve());

  const ask = async (request) => {
    const identity = JSON.stringify([eventId, request]);
    const key = unanswered.get(identity) ?? nanoid();
    unanswered.set(identity, key);
    const { data, error } = await checkIn({ eventId, key, ...request });
    if (!error || isFinal(error)) unanswered.delete(identity);
    return error ? refusedVerdict(error, request) : admittedVerdict(data);
  };

  const decide = async (request, isName) => {
    setVerdict(CHECKING);
    const answer = await ask(request);
    if (answer.isUnknown && (await isName?.())) return setVerdict(null);
    setVerdict({ ...answer, shownAt: Date.now() });
    if (answer.admits) setLastAdmitted(answer);
    Vibration.vibrate(answer.vibration);
    AccessibilityInfo.announceForAccessibility(answer.title);
  };

  const undo = async ({ checkIn: { id }, order }) => {
    const confirmed = await confirm({
      title: t('Undo this admission?'),
      message: `${holderOf(order)} · ${order.ticketTypeName}`,
      action: t('Undo'),
    });
    if (!confirmed || !(await attempt(undoCheckIn(id).unwrap(), t('Admission undone')))) return;
    const unlessUndone = (shown) => (shown?.checkIn?.id === id ? null : shown);
    setVerdict(unlessUndone);
    setLastAdmitted(unlessUndone);
  };

  return {
    verdict,
    lastAdmitted,
    undo,
    admit: (request, isName) => (queue.current = queue.current.then(() => decide(request, isName))),
    dismiss: () => setVerdict(null),
  };
};
