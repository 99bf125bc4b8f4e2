import { expect, test } from './support/fixtures';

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
