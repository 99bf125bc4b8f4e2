import { expect, test } from './support/fixtures';

test('check 1: Fresh install', async ({ phone }) => {
  await phone.restartApp();
  await phone.pressControl('Continue');
  await phone.pressControl('Turn on notifications');

  await expect(phone.getControl('Translate from: English')).toBeVisible();
  await expect(phone.getControl('Translate to: Turkish')).toBeVisible();
  await phone.openScreen('History');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
});

test('onboarding does not return after a restart', async ({ phone }) => {
  await phone.launchApp({ settings: { isOnboarded: false } });
  await phone.pressControl('Continue');
  await phone.pressControl('Not now');

  await phone.restartApp();

  await expect(phone.getText('Travel tools')).toBeVisible();
});
