import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';

const ENGLISH_SENTENCE = 'My brother bought a red bicycle.';
const TURKISH_SENTENCE = 'Kardeşim kırmızı bisiklet aldı.';

async function startDownload(phone, languageName, sourceLang) {
  await phone.launchApp({
    controls: { subscription: 'active' },
    settings: { sourceLang, targetLang: 'tr' },
  });
  await phone.openScreen('Packs');
  await phone.pressControl(`Download ${languageName} pack`);
}

async function installPack(phone, languageName, sourceLang) {
  await startDownload(phone, languageName, sourceLang);
  await phone
    .getControl(`Delete ${languageName} pack`)
    .waitFor({ timeout: 90_000 });
}

async function restartOffline(phone) {
  await phone.page.route('**/api/**', route => route.abort());
  await phone.setControls({ isAirplaneMode: true });
  await phone.restartApp();
}

test.beforeEach(() => requireModels('tr'));

test('translates Swedish offline through the base pack', async ({ phone }) => {
  await requireModels('sv');
  await installPack(phone, 'Swedish', 'sv');
  await restartOffline(phone);

  await phone.translateText('Min bror köpte en röd cykel.');

  await expect(phone.getText(TURKISH_SENTENCE)).toBeVisible();
});

test('fetches only the remaining chunks after a restart', async ({
  phone,
  page,
}) => {
  const getOffset = request => Number(/\d+/.exec(request.headers().range)[0]);
  await page.route('**/*.zip', route =>
    getOffset(route.request()) < 12_000_000 ? route.continue() : route.abort(),
  );
  await startDownload(phone, 'English', 'en');
  await phone
    .getControl('Resume English download')
    .waitFor({ timeout: 90_000 });
  await page.unroute('**/*.zip');
  const offsets = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('.zip') && offsets.push(getOffset(request)),
  );

  await phone.restartApp();
  await phone.openScreen('Packs');

  await expect(phone.getControl('Delete English pack')).toBeVisible();
  expect(Math.min(...offsets)).toBe(12_000_000);
});

test('lists an installed pack without a connection', async ({
  phone,
  page,
}) => {
  await installPack(phone, 'English', 'en');
  await restartOffline(phone);

  await phone.openScreen('Packs');

  await expect(page.getByText('MB · Installed')).toBeVisible();
});

test('shows the badge of an installed pack in the language picker', async ({
  phone,
  page,
}) => {
  await installPack(phone, 'English', 'en');
  await phone.pressControl('Back');

  await page.getByRole('button', { name: 'Translate from' }).click();

  await expect(
    phone
      .getControl(`English, ${phone.t('languages.status.offline')}`, 'radio')
      .first(),
  ).toBeVisible();
});

test('offers the installed pack after a timeout', async ({ phone }) => {
  await installPack(phone, 'English', 'en');
  await phone.pressControl('Back');
  await phone.setControls({ serverFault: 'timeout' });
  await phone.translateText(ENGLISH_SENTENCE);

  await phone.pressControl('Use offline pack');

  await expect(phone.getText(TURKISH_SENTENCE)).toBeVisible();
});
