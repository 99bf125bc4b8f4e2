/** Creates a `createWebSocket` adapter. The test plays the server of each entry in `sockets`. */
export function createTestSockets() {
  const sockets = [];

  function createWebSocket(url) {
    const socket = {
      url,
      OPEN: 1,
      readyState: 0,
      sentMessages: [],
      send: data => socket.sentMessages.push(JSON.parse(data)),
      close() {
        socket.readyState = 3;
        socket.onclose();
      },
      acceptConnection() {
        socket.readyState = socket.OPEN;
        socket.onopen();
      },
      sendReply: reply => socket.onmessage({ data: JSON.stringify(reply) }),
    };
    sockets.push(socket);
    return socket;
  }

  return { sockets, createWebSocket };
}
