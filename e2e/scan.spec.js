import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';

async function scanMenu(phone, options) {
  await phone.launchApp(options);
  await phone.openScreen('Camera');
  await phone.pressControl('Take photo');
  await phone.getControl('Copy all').waitFor();
}

test('a scanned menu shows its dishes and converts their prices', async ({
  phone,
}) => {
  const snapshot = {
    base: 'USD',
    rates: { TRY: 50 },
    fetchedAt: new Date().toISOString(),
  };
  await scanMenu(phone, {
    stores: { rates: { snapshot, downloadedAt: Date.now() } },
  });

  await expect(phone.getText('Lentil soup')).toBeVisible();
  await phone.pressControl('1.250 TL');

  await expect(phone.getText('Karışık ızgara')).toBeVisible();
  await expect(phone.getText('1.250 TL ≈ $25.00')).toBeVisible();
});

test('a swapped scan leaves one History entry with a thumbnail', async ({
  phone,
  page,
}) => {
  await requireModels('tr');
  await scanMenu(phone);

  await phone.pressControl('Turkish to English. Swap direction');
  await phone.getControl('English to Turkish. Swap direction').waitFor();
  await phone.restartApp();
  await phone.pressControl('History', 'tab');

  await expect(
    page
      .getByLabel(phone.t('history.entry.thumbnail'), { exact: true })
      .locator('img'),
  ).toHaveCount(1);
});

test('a pinch enlarges the labels with the photo', async ({ phone, page }) => {
  await scanMenu(phone);
  const measureWidth = async () =>
    (await phone.getControl('Lentil soup').boundingBox()).width;
  const initialWidth = await measureWidth();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 300,
      })),
    });

  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 40; offset <= 150; offset += 10) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);

  await expect.poll(measureWidth).toBeGreaterThan(initialWidth * 2);
  await phone.pressControl('Zoom out');
  await expect.poll(measureWidth).toBeCloseTo(initialWidth, 0);
});

test('a file from disk is translated', async ({ phone, page }) => {
  await requireModels('tr');
  await phone.launchApp();
  await phone.openScreen('Photo');

  await phone.pressControl('Choose a photo');
  await page.getByLabel('Browse…').setInputFiles('dev/samples/signs.jpg');

  await expect(phone.getText('Emergency exit')).toBeVisible();
});
