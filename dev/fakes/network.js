import { AxiosError } from 'axios';

/** `serverFault` is `none`, `timeout`, or an error code that every request then receives. */
export const NETWORK_CONTROLS = { isAirplaneMode: false, serverFault: 'none' };

/** Puts airplane mode and simulated server faults in front of the transports. */
export function createFakeNetwork({ controls, httpAdapter, createWebSocket }) {
  return {
    createWebSocket(url) {
      if (!isServerReachable(controls.getState())) {
        return createRefusedSocket();
      }
      const socket = createWebSocket(url);
      const unsubscribe = controls.subscribe(state => {
        if (!isServerReachable(state)) {
          unsubscribe();
          socket.close();
        }
      });
      return socket;
    },
    async httpAdapter(config) {
      const { isAirplaneMode, serverFault } = controls.getState();
      if (isAirplaneMode) {
        throw new AxiosError(
          'airplane mode is on',
          AxiosError.ERR_NETWORK,
          config,
        );
      }
      if (serverFault === 'timeout') {
        throw new AxiosError(
          'simulated timeout',
          AxiosError.ECONNABORTED,
          config,
        );
      }
      if (serverFault !== 'none') {
        throw createResponseError(serverFault);
      }
      return httpAdapter(config);
    },
  };
}

function isServerReachable({ isAirplaneMode, serverFault }) {
  return !isAirplaneMode && serverFault === 'none';
}

/** Creates a WebSocket that closes without having opened. */
function createRefusedSocket() {
  const socket = { OPEN: 1, readyState: 3, close: () => socket.onclose() };
  setTimeout(socket.close);
  return socket;
}

/** Creates the error with which axios reports the API's `{ code, message }` response. */
export function createResponseError(code) {
  const response = {
    status: 503,
    headers: { 'retry-after': '2' },
    data: { code, message: 'simulated error' },
  };
  return new AxiosError(
    code,
    AxiosError.ERR_BAD_RESPONSE,
    undefined,
    undefined,
    response,
  );
}
