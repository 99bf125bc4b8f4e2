import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';
import { swipeLeft } from './support/swipe';

const QUESTION = 'Where is the station?';

test.beforeEach(async ({ phone }) => {
  await requireModels('tr');
  await phone.launchApp();
  await phone.translateText(QUESTION);
  await phone.getControl('Copy').waitFor();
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
