import { expect, test } from './support/fixtures';

test('the control panel of a wide window changes the simulated device', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.getByLabel('Airplane mode').check();

  await expect(
    page.frameLocator('iframe').getByText('You’re offline'),
  ).toBeVisible();
});
