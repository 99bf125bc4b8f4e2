import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';

test('translates a sentence that is in no phrasebook', async ({ phone }) => {
  await requireModels('tr');
  await phone.launchApp();

  await phone.translateText(
    'My flight was cancelled and I need a hotel for tonight.',
  );

  await expect(phone.getText(/^Uçuşum iptal edildi.*otel/)).toBeVisible();
});

test('describes a detected dish', async ({ phone }) => {
  await phone.launchApp({ settings: { autoDetect: true } });

  await phone.translateText('ICLI KOFTE');

  await expect(phone.getText('Usually contains')).toBeVisible();
});

test('offers Retry when the server does not answer', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await page.route('**/api/translate', () => {});

  await phone.translateText('Is there a bicycle shop nearby?');

  await expect(phone.getText('That took too long')).toBeVisible();
  await expect(phone.getControl('Retry')).toBeVisible();
});
