import { createHash } from 'node:crypto';

import { getLanguageName } from '../../src/utils/languages';
import { test } from '../support/fixtures';

const PREMIUM = { subscription: 'active' };
const SAMPLE_PACKS = Object.fromEntries(
  ['ar', 'de', 'fr', 'it', 'nl', 'ru', 'zh-Hant'].map((language, index) => [
    language,
    {
      langPair: `tr-${language}`,
      requiredLangPair: 'tr-en',
      formatVersion: 1,
      version: 1,
      sizeBytes: 48e6 - index * 3e6,
      installedSizeBytes: 60e6,
      url: `/packs/sample/${language}.zip`,
      sha256: createHash('sha256').update(language).digest('hex'),
    },
  ]),
);

test('packs to download', async ({ phone, page }) => {
  await serveSamplePacks(page);
  await openPacks(phone, { controls: { ...PREMIUM, storageMegabytes: 20 } });
  await getPackControl(phone, 'download', 'sv').click();
  await phone.captureScreenshots('packs-insufficient-storage');
  await phone.setControls({ storageMegabytes: 18_400 });
  await reopenPacks(phone);
  await phone.captureScreenshots('packs-available');
  await phone.setControls({ subscription: 'none' });
  await reopenPacks(phone);
  await phone.captureScreenshots('packs-locked');
});

test('installed packs', async ({ phone, page }) => {
  await openPacks(phone, { controls: PREMIUM });
  await getPackControl(phone, 'download', 'sv').click();
  await getPackControl(phone, 'delete', 'sv').waitFor({ timeout: 90_000 });
  await getPackControl(phone, 'delete', 'en').click();
  await phone.captureScreenshots('packs-delete-base');

  await serveSamplePacks(page, pack =>
    pack.langPair === 'tr-sv'
      ? { ...pack, version: 2, sha256: 'f'.repeat(64) }
      : pack,
  );
  await reopenPacks(phone);
  await getPackControl(phone, 'download', 'ar').click();
  await getPackControl(phone, 'download', 'de').click();
  await page.getByText(/^30 /).waitFor();
  await phone.captureScreenshots('packs');

  await phone.setControls({ isAirplaneMode: true });
  await reopenPacks(phone);
  await phone.captureScreenshots('packs-offline');

  await getPackControl(phone, 'cancel', 'ar').click();
  await getPackControl(phone, 'cancel', 'de').click();
  await getPackControl(phone, 'delete', 'en').click();
  await phone.pressControl(phone.t('common.delete'));
  await phone.setControls({
    isAirplaneMode: false,
    subscription: 'none',
    isForeground: false,
  });
  await phone.setControls({ isForeground: true });
  await phone.captureScreenshots('packs-expired-without-base');
});

test('failed downloads', async ({ phone }) => {
  const downloads = Object.entries({
    ru: 'corrupt',
    'zh-Hant': 'storage',
    nl: 'unavailable',
    fr: null,
  }).map(([language, failure]) => ({ pack: SAMPLE_PACKS[language], failure }));
  await serveSamplePacks(phone.page);
  await openPacks(phone, {
    controls: PREMIUM,
    stores: { packDownloads: { downloads } },
  });
  await getPackControl(phone, 'resume', 'fr').waitFor({ timeout: 90_000 });
  await phone.captureScreenshots('packs-failed');
});

test('packs without a list', async ({ phone, page }) => {
  await openPacks(phone, { controls: { ...PREMIUM, isAirplaneMode: true } });
  await phone.captureScreenshots('packs-offline-empty');
  await phone.setControls({
    isAirplaneMode: false,
    serverFault: 'internal_error',
  });
  await phone.captureScreenshots('packs-load-failed');
  await page.route('**/api/packs', route => route.fulfill({ json: [] }));
  await phone.setControls({ serverFault: 'none' });
  await phone.pressControl(phone.t('common.retry'));
  await phone.captureScreenshots('packs-empty');
});

async function openPacks(phone, options) {
  await phone.launchApp(options);
  await phone.openScreen('Packs');
}

async function reopenPacks(phone) {
  await phone.restartApp();
  await phone.openScreen('Packs');
}

function getPackControl(phone, action, languageCode) {
  const language = getLanguageName(languageCode, phone.languageTag.slice(0, 2));
  return phone.getControl(phone.t(`packs.labels.${action}`, { language }));
}

/** Adds the sample packs to the server's list. Their downloads fail after 30 MB. */
async function serveSamplePacks(page, transformPack = pack => pack) {
  await page.route('**/api/packs', async route => {
    const packs = await (await route.fetch()).json();
    await route.fulfill({
      json: [...packs.map(transformPack), ...Object.values(SAMPLE_PACKS)],
    });
  });
  await page.route('**/api/packs/sample/*', route =>
    route.request().headers().range.startsWith('bytes=30000000-')
      ? route.abort()
      : route.fulfill({ status: 206, body: Buffer.alloc(1_000_000) }),
  );
}
