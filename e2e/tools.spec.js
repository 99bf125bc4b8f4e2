import { expect, test } from './support/fixtures';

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
