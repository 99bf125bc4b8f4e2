import {
  createTestDevice,
  startServices,
} from '../../dev/testing/createTestDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAUNCH_TIME = new Date('2027-01-15T09:00:00Z').getTime();

beforeEach(() =>
  jest.useFakeTimers({
    now: LAUNCH_TIME,
    doNotFake: ['nextTick', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

async function launchApp(controls) {
  const device = await createTestDevice({ controls });
  const { subscription } = await startServices(device);
  return {
    device,
    subscription,
    checkPremium: () => subscription.store.getState().isPremium,
  };
}

/** Launches as a subscriber, after which the store becomes unreachable. */
async function launchAndLoseStore(controls) {
  const app = await launchApp({ subscription: 'active', ...controls });
  app.device.controls.setState({ storeFault: 'unreachable' });
  return app;
}

async function checkPremiumAfterRestart(device, dayOffset) {
  jest.setSystemTime(LAUNCH_TIME + dayOffset * DAY_MS);
  const { subscription } = await startServices(device);
  return subscription.store.getState().isPremium;
}

async function resumeApp({ controls }) {
  controls.setState({ isForeground: false });
  controls.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);
}

describe('verification', () => {
  it('is premium at launch with an active subscription', async () => {
    const { subscription } = await launchApp({ subscription: 'active' });

    expect(subscription.store.getState()).toEqual({
      isPremium: true,
      productId: 'premium.yearly',
      expiresAt: '2028-01-15T09:00:00.000Z',
    });
  });

  it('launches without waiting for the store', async () => {
    const { checkPremium } = await launchApp({ storeFault: 'unresponsive' });

    expect(checkPremium()).toBe(false);
  });

  it('verifies again on return to the foreground', async () => {
    const { device, checkPremium } = await launchApp({
      subscription: 'active',
    });
    device.controls.setState({ subscription: 'expired' });

    await resumeApp(device);

    expect(checkPremium()).toBe(false);
  });

  it('keeps a purchase when an earlier verification responds late', async () => {
    const { device, subscription, checkPremium } = await launchApp();
    let resolveVerification;
    device.adapters.billing.getEntitlement = () =>
      new Promise(resolve => (resolveVerification = resolve));
    await resumeApp(device);

    await subscription.purchasePlan('premium.monthly');
    resolveVerification({ isPremium: false, productId: null, expiresAt: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(checkPremium()).toBe(true);
  });

  it('picks up a renewal while the app stays open', async () => {
    const { checkPremium } = await launchApp({
      subscription: 'active',
      subscriptionProductId: 'premium.monthly',
    });

    await jest.advanceTimersByTimeAsync(40 * DAY_MS);

    expect(checkPremium()).toBe(true);
  });
});

describe('cache', () => {
  it.each([
    [6.9, true],
    [7, false],
  ])(
    'after %d days without verification, isPremium is %s',
    async (dayOffset, expected) => {
      const { device } = await launchAndLoseStore();

      expect(await checkPremiumAfterRestart(device, dayOffset)).toBe(expected);
    },
  );

  it('falls back to free at expiry while the app stays open', async () => {
    const { checkPremium } = await launchAndLoseStore({
      subscriptionExpiresAt: '2027-01-16T09:00:00.000Z',
    });

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(checkPremium()).toBe(false);
  });

  it('returns to premium when the store is reachable again', async () => {
    const { device, checkPremium } = await launchAndLoseStore();
    await jest.advanceTimersByTimeAsync(8 * DAY_MS);
    device.controls.setState({ storeFault: 'none' });

    await resumeApp(device);

    expect(checkPremium()).toBe(true);
  });

  it('falls back to free when the clock is set back by a year', async () => {
    const { device } = await launchAndLoseStore();

    expect(await checkPremiumAfterRestart(device, -365)).toBe(false);
  });

  it('gains no time from a clock that is set back within the 7 days', async () => {
    const { device } = await launchAndLoseStore();
    await checkPremiumAfterRestart(device, 6);

    expect(await checkPremiumAfterRestart(device, 1)).toBe(false);
  });

  it('survives a clock that is set back by a few hours', async () => {
    const { device } = await launchAndLoseStore();

    expect(await checkPremiumAfterRestart(device, -0.25)).toBe(true);
  });

  it('is not written for a free user', async () => {
    const { device } = await launchApp();

    expect(device.storedValues.has('entitlement')).toBe(false);
  });

  it('ignores a stored entitlement without lastCheckedAt', async () => {
    const device = await createTestDevice({
      controls: { storeFault: 'unreachable' },
      stores: { entitlement: { isPremium: true } },
    });

    expect(await checkPremiumAfterRestart(device, 0)).toBe(false);
  });
});

describe('after a reinstall', () => {
  async function purchaseAndReinstall() {
    const { device, subscription } = await launchApp();
    await subscription.purchasePlan('premium.monthly');
    device.storedValues.clear();
    return (await startServices(device)).subscription;
  }

  it('is free before a restore', async () => {
    const subscription = await purchaseAndReinstall();

    expect(subscription.store.getState().isPremium).toBe(false);
  });

  it('restores the purchased plan', async () => {
    const subscription = await purchaseAndReinstall();

    expect(await subscription.restorePurchases()).toMatchObject({
      isPremium: true,
      productId: 'premium.monthly',
    });
  });
});
