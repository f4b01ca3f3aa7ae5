import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { isFinal } from '../../api/errors';
import { useGenerateTicketsMutation } from './ticketsApi';

/**
 * Sends an order. While its outcome is unknown, sending it again repeats the very same request,
 * first price included, so that the server answers with the same tickets.
 */
export const useGenerateOnce = (eventId) => {
  const [generate] = useGenerateTicketsMutation();
  const unanswered = useRef(new Map());

  return async (order, expectedPriceCents) => {
    const identity = JSON.stringify(order);
    const request = unanswered.current.get(identity) ?? {
      eventId,
      key: nanoid(),
      data: { ...order, expectedPriceCents },
    };
    unanswered.current.set(identity, request);
    const { data, error } = await generate(request);
    if (!error || isFinal(error)) unanswered.current.delete(identity);
    if (error) throw error;
    return data.tickets;
  };
};
