import { expect, test } from './support/fixtures';

const HOUR_MS = 60 * 60 * 1000;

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

test('converts offline at the rates that were downloaded at launch', async ({
  phone,
  page,
}) => {
  await phone.launchApp({ controls: { currencyCode: 'EUR' } });
  await page.waitForFunction(() => localStorage.getItem('app/rates'));
  await phone.setControls({ isAirplaneMode: true });
  await phone.restartApp();

  await phone.openScreen('Currency');

  await expect(phone.getText('5,566.24')).toBeVisible();
});

test('remembers the selected unit after a restart', async ({ phone }) => {
  await phone.launchApp();
  await phone.openScreen('Units');
  await phone.pressControl('Area', 'radio');
  await phone.pressControl('Convert from: Square metres');
  await phone.pressControl('Dönüm', 'radio');

  await phone.restartApp();
  await phone.openScreen('Units');

  await expect(phone.getControl('Convert from: Dönüm')).toBeVisible();
});

test('keeps the digits in order while typing and deleting', async ({
  phone,
}) => {
  await phone.launchApp({ controls: { languageTag: 'de-DE' } });
  await phone.openScreen('Tip');
  const field = phone.getControl('Bill', 'textbox');

  await field.pressSequentially('12345');
  await field.press('Backspace');
  await field.press('Backspace');
  await field.pressSequentially('0,5');

  await expect(phone.getText('123,05')).toBeVisible();
});

test('fits a huge result on one line of a small phone', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launchApp({
    stores: {
      toolChoices: {
        unitCategory: 'area',
        areaUnits: { from: 'squareMile', to: 'squareFoot' },
      },
    },
  });
  await phone.openScreen('Units');

  await phone.getControl('Value', 'textbox').fill('999999999999');

  const box = await phone.getText('27,878,399,999,972,121,600').boundingBox();
  expect(box).toMatchObject({ width: 254, height: 44 });
});
