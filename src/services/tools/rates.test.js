import {
  createTestDevice,
  startServices,
} from '../../../dev/testing/createTestDevice';
import { isSnapshotExpired } from './rates';

const MINUTE_MS = 60_000;
const CACHED_SNAPSHOT = {
  base: 'USD',
  rates: { USD: 1, TRY: 32.5 },
  fetchedAt: '2027-01-14T08:00:00Z',
};
const NEW_SNAPSHOT = {
  base: 'USD',
  rates: { USD: 1, TRY: 40 },
  fetchedAt: '2027-01-15T08:00:00.123456Z',
};

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startRates({
  cacheAgeMinutes = 61,
  response = NEW_SNAPSHOT,
  controls,
} = {}) {
  const device = await createTestDevice({
    controls,
    routes: { '/rates': () => response },
    stores: {
      rates: {
        snapshot: CACHED_SNAPSHOT,
        downloadedAt: Date.now() - cacheAgeMinutes * MINUTE_MS,
      },
    },
  });
  const { rates } = await startServices(device);
  await flushPromises();
  return {
    device,
    rates,
    getSnapshot: () => rates.store.getState().snapshot,
    setControls(state) {
      device.controls.setState(state);
      return flushPromises();
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('background refresh', () => {
  it('replaces a cache of over an hour at launch', async () => {
    const { getSnapshot } = await startRates();

    expect(getSnapshot()).toEqual(NEW_SNAPSHOT);
  });

  it('keeps a cache of under an hour', async () => {
    const { getSnapshot } = await startRates({ cacheAgeMinutes: 59 });

    expect(getSnapshot()).toEqual(CACHED_SNAPSHOT);
  });

  it('replaces a cache that is dated in the future', async () => {
    const { getSnapshot } = await startRates({ cacheAgeMinutes: -600 });

    expect(getSnapshot()).toEqual(NEW_SNAPSHOT);
  });

  it('runs when the connection returns', async () => {
    const { getSnapshot, setControls } = await startRates({
      controls: { isAirplaneMode: true },
    });

    await setControls({ isAirplaneMode: false });

    expect(getSnapshot()).toEqual(NEW_SNAPSHOT);
  });

  it('runs when the app resumes after an hour', async () => {
    const { getSnapshot, setControls } = await startRates({
      cacheAgeMinutes: 0,
    });
    await setControls({ isForeground: false });
    const resumeTime = Date.now() + 61 * MINUTE_MS;
    jest.spyOn(Date, 'now').mockReturnValue(resumeTime);

    await setControls({ isForeground: true });

    expect(getSnapshot()).toEqual(NEW_SNAPSHOT);
  });

  it('does not delay the launch', async () => {
    const { rates } = await startRates({ response: new Promise(() => {}) });

    expect(rates.refreshStatus.getState().isRefreshing).toBe(true);
  });
});

it('sends one request for overlapping refreshes', async () => {
  const { device, rates } = await startRates({ cacheAgeMinutes: 0 });

  await Promise.all([rates.refreshRates(), rates.refreshRates()]);

  expect(
    device.requests.filter(request => request.path === '/rates'),
  ).toHaveLength(1);
});

it.each([
  ['a captive portal’s page', '<html>Hotel Wi-Fi</html>'],
  ['no rates', { ...NEW_SNAPSHOT, rates: {} }],
  ['a zero rate', { ...NEW_SNAPSHOT, rates: { TRY: 40, EUR: 0 } }],
  ['a rate that is text', { ...NEW_SNAPSHOT, rates: { TRY: '40' } }],
  ['another base', { ...NEW_SNAPSHOT, base: 'EUR' }],
  ['an invalid time', { ...NEW_SNAPSHOT, fetchedAt: 'today' }],
])('keeps the cache when the response has %s', async (_name, response) => {
  const { getSnapshot } = await startRates({ response });

  expect(getSnapshot()).toEqual(CACHED_SNAPSHOT);
});

it('adds the base currency to a response that omits it', async () => {
  const { getSnapshot } = await startRates({
    response: { ...NEW_SNAPSHOT, rates: { TRY: 40 } },
  });

  expect(getSnapshot().rates).toEqual({ USD: 1, TRY: 40 });
});

it('keeps downloaded rates for an offline restart', async () => {
  const { device, setControls } = await startRates();
  await setControls({ isAirplaneMode: true });

  const { rates } = await startServices(device);

  expect(rates.store.getState().snapshot).toEqual(NEW_SNAPSHOT);
});

it.each([
  ['2027-01-15T08:00:00Z', false],
  ['2027-01-15T08:00:01Z', true],
])(
  'at %s, reports the expiry of the previous day’s 08:00 snapshot as %s',
  (now, expected) => {
    expect(isSnapshotExpired(CACHED_SNAPSHOT, now)).toBe(expected);
  },
);
