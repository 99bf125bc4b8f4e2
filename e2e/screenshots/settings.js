import { test } from '../support/fixtures';

test('notifications step', async ({ phone }) => {
  await phone.launchApp({
    settings: { isOnboarded: false },
    controls: { promptAnswer: 'denied' },
  });
  await phone.pressControl(phone.t('common.continue'));
  await phone.captureScreenshots('onboarding-notifications');
  await phone.pressControl(phone.t('notifications.onboarding.enable'));
  await phone.captureScreenshots('onboarding-notifications-denied');
});

test('settings', async ({ phone, page }) => {
  await phone.launchApp({ controls: { subscription: 'active' } });
  await phone.openScreen('Settings');
  await phone.captureScreenshots('settings');
  await page
    .getByRole('button', { name: phone.t('settings.appearance.title') })
    .click();
  await phone.captureScreenshots('settings-appearance');
  await phone.pressControl(phone.t('common.cancel'));

  await phone.pressControl(phone.t('about.title'));
  await phone.captureScreenshots('about');
  await phone.getControl(phone.t('about.terms.title')).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('about-credits');
  await phone.pressControl(phone.t('about.terms.title'));
  await phone.captureScreenshots('about-terms');
});

test('settings of a free user without the notification permission', async ({
  phone,
}) => {
  await phone.launchApp({ controls: { notificationsPermission: 'denied' } });
  await phone.openScreen('Settings');
  await phone.pressControl(phone.t('notifications.name'), 'switch');
  await phone.captureScreenshots('settings-notifications-denied');
});
