import { readFileSync } from 'node:fs';

import dayjs from 'dayjs';

import { seedHistory } from '../../dev/testing/historyRecords';
import { test } from '../support/fixtures';
import { swipeLeft } from '../support/swipe';

const THUMBNAIL_PATH = 'thumbnails/menu.jpg';
const subtractMinutes = minuteCount =>
  dayjs().subtract(minuteCount, 'minute').toISOString();

const ENTRIES = [
  { starred: true, createdAt: subtractMinutes(2) },
  {
    mode: 'voice',
    offline: true,
    sourceText: 'Two teas and a bottle of water, please.',
    translatedText: 'İki çay ve bir şişe su, lütfen.',
    createdAt: subtractMinutes(25),
  },
  {
    mode: 'camera',
    sourceLang: 'tr',
    targetLang: 'en',
    sourceText: 'Mercimek çorbası\nİçli köfte\nAdana kebap\nFırın sütlaç',
    translatedText:
      'Lentil soup\nStuffed bulgur shells\nSpicy minced lamb kebab\nBaked rice pudding',
    imageThumbPath: THUMBNAIL_PATH,
    createdAt: subtractMinutes(1440),
  },
  {
    sourceLang: 'tr',
    targetLang: 'ar',
    sourceText: 'Hesap, lütfen.',
    translatedText: 'الحساب من فضلك.',
    createdAt: subtractMinutes(6000),
  },
];

async function seedPreview(page) {
  const callDatabase =
    method =>
    (...parameters) =>
      page.evaluate(
        call =>
          window.lisanPreview.adapters.database[call.method](
            ...call.parameters,
          ),
        { method, parameters },
      );
  await seedHistory(
    {
      execute: callDatabase('execute'),
      executeTransaction: callDatabase('executeTransaction'),
    },
    { entries: ENTRIES, sessions: [{ createdAt: subtractMinutes(1470) }] },
  );
  await page.evaluate(
    ({ path, bytes }) => {
      const { files } = window.lisanPreview.adapters;
      return files.writeBytes(`${files.dataDirectory}/${path}`, bytes);
    },
    {
      path: THUMBNAIL_PATH,
      bytes: new Uint8Array(readFileSync('dev/samples/menu.jpg')),
    },
  );
}

test('history', async ({ phone, page }) => {
  await phone.launchApp();
  await phone.openScreen('History');
  await phone.captureScreenshots('history-empty');
  await seedPreview(page);
  await phone.restartApp();
  await phone.openScreen('History');
  await phone.captureScreenshots('history');

  await page.getByRole('button', { name: 'Mercimek' }).click();
  await phone.captureScreenshots('history-entry');
  await phone.pressControl(phone.t('common.back'));

  await swipeLeft(page.getByRole('button', { name: 'İstasyon' }));
  await phone.captureScreenshots('history-delete');
  await phone.pressControl(phone.t('common.cancel'));

  await page.getByRole('searchbox').fill('xylophone');
  await phone.captureScreenshots('history-no-matches');
  await phone.pressControl(phone.t('history.clearAll'));
  await phone.captureScreenshots('history-clear');
});
