import { api } from '../../api/api';
import { isFinal, isFromServer } from '../../api/errors';
import { selectWrites, writeForgotten, writeSent, writeUpdated } from './writesSlice';

const request = ({ name, key, arg }) =>
  api.endpoints[name].initiate({ key, arg }, { track: false });

/** Neither an ended session nor a proxy's refusal says what became of an earlier try. */
const settlesRepeat = (error) =>
  !error || (isFinal(error) && isFromServer(error) && error.status !== 401);

/** Sends for a form that is waiting. Resolves to `{ data, error, isSettled }`. */
export const sendWrite =
  (write, isRepeat) =>
  async (dispatch, _getState, { flush }) => {
    dispatch(writeSent(write));
    // Stored first, since the app may be gone by the time the reply comes.
    await flush();
    const { data, error } = await dispatch(request(write));
    const isSettled = isRepeat ? settlesRepeat(error) : !error || error.status < 500;
    const { key } = write;
    dispatch(isSettled ? writeForgotten(key) : writeUpdated({ key, status: 'unanswered' }));
    return { data, error, isSettled };
  };

/** Sends each unanswered write again, oldest first, and notes its outcome for the person. */
export const repeatUnanswered = () => async (dispatch, getState) => {
  const isUnanswered = ({ key }) =>
    selectWrites(getState()).some((write) => write.key === key && write.status === 'unanswered');
  for (const write of selectWrites(getState())) {
    if (!isUnanswered(write)) continue;
    const { error } = await dispatch(request(write));
    if (!settlesRepeat(error) || !isUnanswered(write)) continue;
    const status = error ? 'refused' : 'done';
    dispatch(writeUpdated({ key: write.key, status, message: error?.message }));
  }
};
