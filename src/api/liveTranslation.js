/**
 * Opens `WS /translate/live`. After `onOpen`, `sendRequest` takes `{ sequenceNumber, text, source, target }`.
 * `onReply` receives `{ sequenceNumber, translatedText }` or `{ sequenceNumber, code, message }`.
 */
export function openLiveConnection(
  { apiUrl, installId, createWebSocket },
  { onOpen, onReply, onClose },
) {
  const baseUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  const socket = createWebSocket(`${baseUrl}/translate/live`);
  const sendMessage = message => socket.send(JSON.stringify(message));
  socket.onopen = () => {
    sendMessage({ installId });
    onOpen();
  };
  socket.onmessage = event => onReply(JSON.parse(event.data));
  socket.onclose = onClose;
  return {
    isOpen: () => socket.readyState === socket.OPEN,
    sendRequest: sendMessage,
    closeConnection: () => socket.close(),
  };
}
