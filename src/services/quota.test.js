import {
  createTestDevice,
  startServices,
} from '../../dev/testing/createTestDevice';

const TRANSLATIONS = { kind: 'translations' };
const resolveOperation = async () => 'done';
const neverSettle = () => new Promise(() => {});

async function startQuota({
  translationsUsed = 0,
  imageScansUsed = 0,
  controls,
} = {}) {
  const device = await createTestDevice({
    controls,
    stores: { usage: { date: '2027-01-15', translationsUsed, imageScansUsed } },
  });
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 23, 59) });
  const { quota } = await startServices(device);
  await jest.advanceTimersByTimeAsync(0);
  return { quota, device };
}

it('charges one unit for a success', async () => {
  const { quota } = await startQuota();

  await quota.runMetered(TRANSLATIONS, resolveOperation);

  expect(quota.store.getState()).toEqual({
    date: '2027-01-15',
    translationsUsed: 1,
    imageScansUsed: 0,
  });
});

it('charges nothing for a failure', async () => {
  const { quota } = await startQuota();

  await Promise.allSettled([
    quota.runMetered(TRANSLATIONS, () => Promise.reject(new Error('failed'))),
  ]);

  expect(quota.store.getState().translationsUsed).toBe(0);
});

it.each([
  ['translations', { translationsUsed: 20 }],
  ['scans', { imageScansUsed: 3 }],
])('rejects %s at the limit', async (kind, usage) => {
  const { quota } = await startQuota(usage);

  await expect(
    quota.runMetered({ kind }, resolveOperation),
  ).rejects.toMatchObject({ code: 'quota_exceeded', details: { kind } });
});

it('reserves the last unit for a pending operation', async () => {
  const { quota } = await startQuota({ translationsUsed: 19 });

  quota.runMetered(TRANSLATIONS, neverSettle);

  await expect(
    quota.runMetered(TRANSLATIONS, resolveOperation),
  ).rejects.toMatchObject({ code: 'quota_exceeded' });
});

it('releases the reservation of a cancelled operation at once', async () => {
  const { quota } = await startQuota({ translationsUsed: 19 });
  const controller = new AbortController();
  quota.runMetered({ ...TRANSLATIONS, signal: controller.signal }, neverSettle);

  controller.abort();

  await expect(quota.runMetered(TRANSLATIONS, resolveOperation)).resolves.toBe(
    'done',
  );
});

it('resets at local midnight', async () => {
  const { quota } = await startQuota({ translationsUsed: 20 });

  jest.advanceTimersByTime(60_000);

  await expect(quota.runMetered(TRANSLATIONS, resolveOperation)).resolves.toBe(
    'done',
  );
});

it('keeps the usage after a restart', async () => {
  const { quota, device } = await startQuota();
  await quota.runMetered(TRANSLATIONS, resolveOperation);

  const restartedServices = await startServices(device);

  expect(restartedServices.quota.store.getState().translationsUsed).toBe(1);
});

it('does not limit a premium user', async () => {
  const { quota } = await startQuota({
    translationsUsed: 20,
    controls: { subscription: 'active' },
  });

  await expect(quota.runMetered(TRANSLATIONS, resolveOperation)).resolves.toBe(
    'done',
  );
});
