import { createStore } from 'zustand/vanilla';

import { createControls } from '../fakes/controls';

const MAX_EVENT_COUNT = 50;

export const controls = shareBetweenFrames('controls', createControls());
export const eventLog = shareBetweenFrames(
  'eventLog',
  createStore(() => ({ events: [] })),
);

export function recordEvent(type, details) {
  eventLog.setState(({ events }) => ({
    events: [...events, { type, ...details }].slice(-MAX_EVENT_COUNT),
  }));
}

/** Keeps `store` equal in the control panel and the phone's frame, and across reloads. */
function shareBetweenFrames(key, store) {
  const loadState = () =>
    store.setState({ ...JSON.parse(localStorage.getItem(key)) });
  loadState();
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
  window.addEventListener('storage', event => event.key === key && loadState());
  return store;
}
