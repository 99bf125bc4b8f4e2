import { expect, test } from './support/fixtures';

test('onboarding does not return after a restart', async ({ phone }) => {
  await phone.launchApp({ settings: { isOnboarded: false } });
  await phone.pressControl('Continue');
  await phone.pressControl('Not now');

  await phone.restartApp();

  await expect(phone.getText('Travel tools')).toBeVisible();
});
