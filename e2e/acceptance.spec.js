import dayjs from 'dayjs';

import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';
import { swipeLeft } from './support/swipe';

const QUESTION = 'Where is the station?';
const HOUR_MS = 60 * 60 * 1000;

function launchWithoutQuota(phone, controls) {
  const usage = { date: dayjs().format('YYYY-MM-DD'), translationsUsed: 20 };
  return phone.launchApp({ controls, stores: { usage } });
}

test('check 1: Fresh install', async ({ phone }) => {
  await phone.restartApp();
  await phone.pressControl('Continue');
  await phone.pressControl('Turn on notifications');

  await expect(phone.getControl('Translate from: English')).toBeVisible();
  await expect(phone.getControl('Translate to: Turkish')).toBeVisible();
  await phone.openScreen('History');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
});

test('check 2: Text translation online', async ({ phone, page }) => {
  await requireModels('tr');
  await phone.launchApp();

  await phone.translateText(QUESTION);

  await expect(phone.getText('İstasyon nerede?')).toBeVisible();

  await phone.openScreen('History');
  const rows = page.getByRole('button', { name: 'English → Turkish' });
  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(
    /^Where is the station\?, İstasyon nerede\?, Text,/,
  );
});

test('check 3: Swap and duplicate pair', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Text');
  await phone.getControl('Text to translate', 'textbox').fill(QUESTION);

  await phone.pressControl('Swap languages');
  await phone.pressControl('Translate from: Turkish');
  await phone.pressControl('English', 'radio');

  await expect(phone.getText('Choose two different languages')).toBeVisible();
  await expect(phone.getControl('Translate')).toBeDisabled();
});

test('check 4: Voice without permission', async ({ phone }) => {
  await phone.launchApp({ controls: { microphonePermission: 'denied' } });
  await phone.openScreen('Voice');
  await expect(
    phone.getText('Allow the microphone to translate what you say.'),
  ).toBeVisible();

  await phone.pressControl('Open Settings');

  expect(await phone.getEvents()).toContainEqual({ type: 'openSettings' });
});

test('check 5: Photo with no text', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Photo');

  await phone.pressControl('Choose a photo');
  await phone.pressControl('Balloons');

  await expect(phone.getText('No text found — try better light')).toBeVisible();
  await expect(phone.getText('3 left today')).toBeVisible();
  await phone.pressControl('Back');
  await phone.pressControl('History', 'tab');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
});

test('check 6: Free quota', async ({ phone, page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await launchWithoutQuota(phone);

  await phone.translateText(QUESTION);

  await expect(
    phone.getText(/You’ve used today’s 20 free translations/),
  ).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/translate'))).toEqual([]);
});

test('check 7: Offline pack', async ({ phone, page }) => {
  await requireModels('tr');
  await phone.launchApp({
    controls: { subscription: 'active' },
    settings: { sourceLang: 'en', targetLang: 'tr' },
  });
  await phone.openScreen('Packs');
  await phone.pressControl('Download English pack');
  await phone.getControl('Delete English pack').waitFor({ timeout: 90_000 });
  await page.route('**/api/**', route => route.abort());
  await phone.setControls({ isAirplaneMode: true });
  await phone.restartApp();

  await phone.translateText('My brother bought a red bicycle.');

  await expect(phone.getText('Kardeşim kırmızı bisiklet aldı.')).toBeVisible();
  await expect(phone.getText('Offline')).toBeVisible();
  await phone.pressControl('History', 'tab');
  await expect(phone.getText('Offline')).toBeVisible();
});

test('check 8: Currency math', async ({ phone, page }) => {
  const now = Date.now();
  const snapshot = {
    base: 'USD',
    rates: { USD: 1, EUR: 0.92, TRY: 32.5 },
    fetchedAt: new Date(now - 23 * HOUR_MS).toISOString(),
  };
  await page.clock.install();
  await phone.launchApp({ stores: { rates: { snapshot, downloadedAt: now } } });
  await phone.openScreen('Currency');

  await phone.pressControl('Convert from: US Dollar');
  await phone.pressControl('Euro, EUR', 'radio');
  await phone.getControl('Amount', 'textbox').fill('100');

  await expect(phone.getText('3,532.61')).toBeVisible();
  await expect(phone.getText('Stale')).toBeHidden();

  await page.clock.fastForward(2 * HOUR_MS);

  await expect(phone.getText('Stale')).toBeVisible();
  await expect(phone.getText('3,532.61')).toBeVisible();
});

test('check 9: Tip split', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Tip');

  await phone.getControl('Bill', 'textbox').pressSequentially('300');
  await phone.pressControl('15%', 'radio');
  await phone.pressControl('Add a person');
  await phone.pressControl('Add a person');

  await expect(phone.getText('45.00')).toBeVisible();
  await expect(phone.getText('345.00')).toBeVisible();
  await expect(phone.getText('115.00')).toBeVisible();
});

test('check 10: Units', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Units');
  await phone.pressControl('Temperature', 'radio');

  await phone.getControl('Value', 'textbox').pressSequentially('40');
  await phone.pressControl('Plus or minus');

  await expect(phone.getControl('Convert from: Celsius')).toBeVisible();
  await expect(phone.getControl('Convert to: Fahrenheit')).toBeVisible();
  await expect(phone.getText('−40')).toBeVisible();
});

test('check 11: History delete', async ({ phone, page }) => {
  await requireModels('tr');
  await phone.launchApp();
  await phone.translateText(QUESTION);
  await phone.getControl('Copy').waitFor();
  await phone.openScreen('History');

  await swipeLeft(page.getByRole('button', { name: QUESTION }));
  await phone.pressControl('Delete');

  await expect(phone.getText('Nothing here yet')).toBeVisible();
  await phone.restartApp();
  await phone.openScreen('History');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
});

test('check 12: Restore purchases', async ({ phone }) => {
  await requireModels('tr');
  await launchWithoutQuota(phone, { subscription: 'purchased' });

  await phone.pressControl('Upgrade');
  await phone.pressControl('Restore purchases');
  await expect(phone.getText('Premium is yours')).toBeVisible();
  await phone.pressControl('Continue');

  await phone.translateText(QUESTION);
  await expect(phone.getText('İstasyon nerede?')).toBeVisible();
  await expect(phone.getText(/left today/)).toHaveCount(0);
});
