import { test } from '../support/fixtures';

const LONG_TEXT =
  'Dear Mr Yılmaz,\n\nWe arrive in Istanbul on Friday evening and would like to keep our room until Monday. ' +
  'Could you arrange a taxi from the airport? Our flight lands at 21:40.\n\nBest regards';

test('onboarding', async ({ phone }) => {
  await phone.launchApp({ settings: { isOnboarded: false } });
  await phone.captureScreenshots('onboarding-languages');
});

test('home', async ({ phone }) => {
  await phone.launchApp();
  await phone.captureScreenshots('home');
});

test('home offline, with long language names', async ({ phone }) => {
  await phone.launchApp({
    controls: { isAirplaneMode: true },
    settings: { sourceLang: 'zh-Hant', targetLang: 'az' },
  });
  await phone.captureScreenshots('home-offline');
});

test('language picker', async ({ phone, page }) => {
  await phone.launchApp({ settings: { recentLangs: ['sv'] } });
  await page
    .getByRole('button', { name: phone.t('languages.title.source') })
    .click();
  await phone.captureScreenshots('language-picker');
  await page.getByRole('searchbox').fill('klingon');
  await phone.captureScreenshots('language-picker-no-matches');
});

test('text', async ({ phone }) => {
  await phone.launchApp({ settings: { sourceLang: 'en', targetLang: 'tr' } });
  await phone.openScreen('Text');
  await phone.captureScreenshots('text-empty');
  await captureTranslation(phone, LONG_TEXT, 'text-long');
  await captureTranslation(
    phone,
    'Where is the station? I need to catch the next train.',
    'text-result',
  );
  await phone.pressControl(phone.t('translation.showLarge'));
  await phone.captureScreenshots('large-text');
});

test('text with a detected dish', async ({ phone }) => {
  await phone.launchApp({ settings: { autoDetect: true } });
  await captureTranslation(phone, 'İçli köfte', 'text-dish');
});

for (const targetLang of ['fa', 'hi']) {
  test(`text into ${targetLang}`, async ({ phone }) => {
    await phone.launchApp({ settings: { sourceLang: 'tr', targetLang } });
    await captureTranslation(
      phone,
      'Yarın sabah havalimanına gitmek için bir taksi istiyorum.',
      `text-${targetLang}`,
    );
  });
}

test('text errors', async ({ phone }) => {
  await phone.launchApp({ settings: { sourceLang: 'de', targetLang: 'tr' } });
  for (const serverFault of ['timeout', 'rate_limited', 'model_preparing']) {
    await phone.setControls({ serverFault });
    await phone.translateText('Gibt es hier einen Fahrradladen?');
    await phone.captureScreenshots(`text-${serverFault}`);
  }
  await phone
    .getControl(phone.t('text.input'), 'textbox')
    .fill('Sehr lang. '.repeat(460));
  await phone.captureScreenshots('text-too-long');
});

test('text without a connection', async ({ phone }) => {
  await phone.launchApp({
    controls: { isAirplaneMode: true },
    settings: { sourceLang: 'en', targetLang: 'tr' },
  });
  await phone.translateText('Is there sesame in this bread?');
  await phone.captureScreenshots('text-offline');
});

test('text with identical languages', async ({ phone }) => {
  await phone.launchApp({ settings: { sourceLang: 'tr', targetLang: 'tr' } });
  await phone.openScreen('Text');
  await phone.captureScreenshots('text-identical-languages');
});

test('start-up failure', async ({ phone }) => {
  await phone.launchApp({ controls: { isStorageFull: true } });
  await phone.captureScreenshots('fatal-error');
});

test('phrases for a language that has none', async ({ phone }) => {
  await phone.launchApp({ settings: { sourceLang: 'fi', targetLang: 'tr' } });
  await phone.openScreen('Phrases');
  await phone.captureScreenshots('phrases-missing-language');
});

test('phrases', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.openScreen('Phrases');
  for (const category of ['starred', 'eating_out', 'dishes']) {
    await phone.pressControl(
      phone.t(`phrases.categories.${category}`),
      'radio',
    );
    await phone.captureScreenshots(`phrases-${category}`);
  }
  await page.getByRole('searchbox').fill('xylophone');
  await phone.captureScreenshots('phrases-no-matches');
});

async function captureTranslation(phone, text, name) {
  await phone.translateText(text);
  await phone.getControl(phone.t('common.copy')).waitFor();
  await phone.captureScreenshots(name);
}
