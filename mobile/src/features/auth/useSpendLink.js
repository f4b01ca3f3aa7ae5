import { t } from '@event-sales/core/language';
import { useRef, useState } from 'react';

import { isFinal } from '../../api/errors';

const earlierTryWorked = () => ({
  message: t('Your earlier try went through. Sign in with the details that you typed then.'),
});

export const isDeadLink = (error) => error?.code === 'invalid_link';

/**
 * A link works once, so after a lost reply its refusal means that the earlier try used it.
 * `spend(credentials, send, carryOn)` then gives what `carryOn` does, in place of `send`'s reply.
 * `refusal` is set once the link turns out dead for any other reason.
 */
export const useSpendLink = () => {
  const unanswered = useRef([]);
  const [refusal, setRefusal] = useState(null);

  const spend = (credentials, send, carryOn) =>
    send().catch((error) => {
      const typed = JSON.stringify(credentials);
      const earlier = unanswered.current;
      if (!isFinal(error)) earlier.push(typed);
      if (!isDeadLink(error)) throw error;
      if (earlier.length === 0) {
        setRefusal(error);
        throw error;
      }
      if (earlier.some((sent) => sent !== typed)) throw earlierTryWorked();
      return carryOn?.();
    });

  return { spend, refusal };
};
