import dayjs from 'dayjs';

import { expect, test } from './support/fixtures';

function launchWithoutQuota(phone, controls) {
  const usage = { date: dayjs().format('YYYY-MM-DD'), translationsUsed: 20 };
  return phone.launchApp({ controls, stores: { usage } });
}

test('check 6: Free quota', async ({ phone, page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await launchWithoutQuota(phone);

  await phone.translateText('Where is the station?');

  await expect(
    phone.getText(/You’ve used today’s 20 free translations/),
  ).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/translate'))).toEqual([]);
});

test('check 12: Restore purchases', async ({ phone }) => {
  await launchWithoutQuota(phone, { subscription: 'purchased' });

  await phone.pressControl('Upgrade');
  await phone.pressControl('Restore purchases');
  await expect(phone.getText('Premium is yours')).toBeVisible();
  await phone.pressControl('Continue');

  await phone.translateText('Where is the station?');
  await expect(phone.getText('İstasyon nerede?')).toBeVisible();
  await expect(phone.getText(/left today/)).toHaveCount(0);
});

test('a purchase survives a restart while the store is unreachable', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.pressControl('Upgrade');
  await phone.pressControl('Subscribe for $29.99 a year');
  await phone.pressControl('Continue');

  await phone.setControls({ storeFault: 'unreachable' });
  await phone.restartApp();

  await phone.openScreen('Settings');
  await expect(phone.getControl('Manage subscription')).toBeVisible();
});
