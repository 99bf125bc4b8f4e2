import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/swipe';

const QUESTION = 'Where is the station?';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  await phone.translateText(QUESTION);
  await phone.getControl('Copy').waitFor();
});

test('check 2: Text translation online', async ({ phone, page }) => {
  await expect(phone.getText('İstasyon nerede?')).toBeVisible();

  await phone.openScreen('History');
  const rows = page.getByRole('button', { name: 'English → Turkish' });
  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(
    /^Where is the station\?, İstasyon nerede\?, Text,/,
  );
});

test('check 11: History delete', async ({ phone, page }) => {
  await phone.openScreen('History');

  await swipeLeft(page.getByRole('button', { name: QUESTION }));
  await phone.pressControl('Delete');

  await expect(phone.getText('Nothing here yet')).toBeVisible();
  await phone.restartApp();
  await phone.openScreen('History');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
});

test('a swiped row slides back when the deletion is cancelled', async ({
  phone,
  page,
}) => {
  await phone.openScreen('History');
  const row = page.getByRole('button', { name: QUESTION });

  await swipeLeft(row);
  await phone.pressControl('Cancel');

  await expect(row).toBeInViewport({ ratio: 1 });
});
