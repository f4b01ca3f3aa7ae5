import { MINUTE } from '@event-sales/core/time';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { RETRY_AFTER_MS } from '../../api/errors';
import { selectOffline } from '../../store/connectionSlice';
import { repeatUnanswered } from './sending';
import { selectWrites } from './writesSlice';

const selectHasWork = (state) =>
  !selectOffline(state) && selectWrites(state).some(({ status }) => status === 'unanswered');

/** Draws nothing: while online, it repeats unanswered writes, ever more slowly if they still fail. */
const WriteRepeater = () => {
  const dispatch = useDispatch();
  const hasWork = useSelector(selectHasWork);
  useEffect(() => {
    if (!hasWork) return undefined;
    let timer;
    let isStopped = false;
    const repeat = async (pauseMs) => {
      await dispatch(repeatUnanswered());
      if (!isStopped) timer = setTimeout(repeat, pauseMs, Math.min(2 * pauseMs, MINUTE));
    };
    repeat(RETRY_AFTER_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, hasWork]);
  return null;
};

export default WriteRepeater;
