import { PhoneWebSocket } from './mocks/webSocket';
import { setAppState } from './phone';

/**
 * Holds back the app's replies and its events' messages until the test lets them through, one way
 * or another. The server has done its part by then, so a held reply grows old.
 */
export const takeOverNetwork = () => {
  const { fetch } = global;
  const replies = [];
  const messages = [];

  global.fetch = async (input, options) => {
    const response = await fetch(input, options);
    if (input instanceof Request) await new Promise((release) => replies.push(release));
    return response;
  };
  global.WebSocket = class extends PhoneWebSocket {
    emit(name, ...details) {
      const heard = name === 'message' ? JSON.parse(details[0]) : {};
      const parts = heard.messages ?? [heard];
      const deliver = () => super.emit(name, ...details);
      const onlySales = parts.every(({ saleId }) => saleId);
      return parts[0].eventId ? messages.push({ onlySales, deliver }) : deliver();
    }
  };

  const deliver = (list) => list.forEach((message) => message.deliver());
  const mishaps = {
    hear: () => deliver(messages.splice(0)),
    hearTwice: () => deliver(messages.splice(0).flatMap((message) => [message, message])),
    loseOne: () => {
      const lost = messages.find(({ onlySales }) => onlySales);
      deliver(messages.splice(0).filter((message) => message !== lost));
    },
    answer: () => replies.splice(0).forEach((release) => release()),
    reconnect: async () => {
      await setAppState('background');
      await setAppState('active');
    },
  };
  const restore = () => {
    Object.assign(global, { fetch, WebSocket: PhoneWebSocket });
    mishaps.answer();
  };
  return { ...mishaps, restore };
};
