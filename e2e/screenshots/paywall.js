import { test } from '../support/fixtures';

test('paywall', async ({ phone }) => {
  const purchaseLabel = phone.t('paywall.periods.year.action', {
    price: '$29.99',
  });
  await phone.launchApp();
  await phone.pressControl(phone.t('common.upgrade'));
  await phone.captureScreenshots('paywall');
  await phone.pressControl(phone.t('paywall.restore'));
  await phone.captureScreenshots('paywall-nothing-to-restore');

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending', 'success']) {
    await phone.setControls({ purchaseOutcome });
    await phone.pressControl(purchaseLabel);
    await phone.captureScreenshots(`paywall-${purchaseOutcome}`);
  }
});

test('paywall with store faults', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.pressControl(phone.t('common.upgrade'));
  const purchaseButton = page.getByRole('button', { name: '$29.99' });
  await purchaseButton.waitFor();
  await phone.setControls({ storeFault: 'unresponsive' });
  await purchaseButton.click();
  await phone.captureScreenshots('paywall-purchasing');

  for (const storeFault of ['unreachable', 'unavailable', 'unresponsive']) {
    await phone.pressControl(phone.t('common.close'));
    await phone.setControls({ storeFault });
    await phone.pressControl(phone.t('common.upgrade'));
    await phone.captureScreenshots(`paywall-${storeFault}`);
  }
});
