import { CLOSE_UNAUTHORIZED, socketRules } from '@event-sales/core/socket';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * Keeps a signed-in connection to `/live` until `close()`. `onReady` is called once for each new
 * connection, `onDown` when one is lost, and `onRefused` when the server turns the token away.
 * `onSpread` hears over how long the server wants its phones to return after an outage.
 */
export const openLiveSocket = ({
  serverUrl,
  tokens,
  onReady,
  onDown,
  onRefused,
  onSpread,
  onMessage,
}) => {
  let socket = null;
  let isReady = false;
  let isClosed = false;
  let failures = 0;
  let spreadMs = 0;
  let sentToken = null;
  let refusedToken = null;
  // Waits either for the next attempt or for the next sign of life.
  let timer;
  let heardAt;

  const after = (ms, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const send = (message) => {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  };

  const authenticate = (accessToken) => {
    sentToken = accessToken;
    send({ type: 'auth', accessToken, batches: true });
  };

  const discard = () => {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
    isReady = false;
  };

  const retryLater = () => {
    discard();
    onDown();
    const backOffMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    after(backOffMs + Math.random() * spreadMs, connect);
    failures += 1;
  };

  // Cheaper than a new timer for each message of a rush.
  const watchSilence = () => {
    const left = heardAt + socketRules.silenceMs - performance.now();
    if (left > 0) after(left, watchSilence);
    else retryLater();
  };

  const receive = ({ data }) => {
    heardAt = performance.now();
    const message = JSON.parse(data);
    if (message.type === 'batch') return message.messages.forEach((each) => onMessage(each));
    if (message.code === 'unavailable') return retryLater();
    // Renewed in time, the token never costs the connection, nor the sales made meanwhile.
    if (message.type === 'expiring') return tokens.renew(sentToken).catch(() => null);
    if (message.type === 'heartbeat' && spreadMs !== (message.spreadMs ?? 0)) {
      spreadMs = message.spreadMs ?? 0;
      onSpread(spreadMs);
    }
    if (message.type !== 'ready') return onMessage(message);
    if (isReady) return;
    isReady = true;
    failures = 0;
    onReady();
  };

  const handleClose = ({ code }) => {
    if (code !== CLOSE_UNAUTHORIZED) return retryLater();
    refusedToken = sentToken;
    onRefused();
    if (!isReady) return retryLater();
    // A token that ran out on a working connection is routine, not an outage.
    discard();
    connect();
  };

  async function connect() {
    const accessToken = await tokens.renew(refusedToken).catch(() => null);
    if (isClosed) return;
    if (!accessToken) return retryLater();
    sentToken = accessToken;
    socket = Object.assign(new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`), {
      onopen: () => authenticate(sentToken),
      onmessage: receive,
      onclose: handleClose,
    });
    heardAt = performance.now();
    watchSilence();
  }

  const stopRenewing = tokens.subscribe(authenticate);
  connect();

  return {
    send,
    close: () => {
      isClosed = true;
      stopRenewing();
      discard();
    },
  };
};
