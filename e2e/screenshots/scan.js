import dayjs from 'dayjs';

import { test } from '../support/fixtures';

const EXHAUSTED_USAGE = {
  date: dayjs().format('YYYY-MM-DD'),
  imageScansUsed: 3,
};

async function openScreen(phone, route, options) {
  await phone.launchApp({
    settings: { sourceLang: 'tr', targetLang: 'en' },
    ...options,
  });
  await phone.openScreen(route);
}

async function scanScene(phone) {
  await phone.pressControl(phone.t('scan.capture'));
  await phone.getControl(phone.t('scan.copyAll')).waitFor();
}

async function captureState(phone, titleKey, name) {
  await phone.getText(phone.t(titleKey)).waitFor();
  await phone.captureScreenshots(name);
}

test('camera with a menu', async ({ phone }) => {
  await openScreen(phone, 'Camera');
  await phone.captureScreenshots('camera');
  await scanScene(phone);
  await phone.captureScreenshots('scan-menu');
  await phone.pressControl('260 ₺');
  await phone.captureScreenshots('scan-dish');
  await phone.pressControl(phone.t('scan.views.original'), 'radio');
  await phone.captureScreenshots('scan-original');
  await phone.pressControl(phone.t('scan.views.list'), 'radio');
  await phone.captureScreenshots('scan-list');
});

for (const cameraScene of ['bilingual-menu', 'signs', 'notice']) {
  test(`result for ${cameraScene}`, async ({ phone }) => {
    await openScreen(phone, 'Camera', { controls: { cameraScene } });
    await scanScene(phone);
    await phone.captureScreenshots(`scan-${cameraScene}`);
  });
}

for (const targetLang of ['fa', 'hi']) {
  test(`result in ${targetLang}`, async ({ phone }) => {
    await openScreen(phone, 'Camera', {
      settings: { sourceLang: 'tr', targetLang },
    });
    await scanScene(phone);
    await phone.captureScreenshots(`scan-${targetLang}`);
  });
}

test('camera while working, offline and after a timeout', async ({
  phone,
  page,
}) => {
  await openScreen(phone, 'Camera');
  await page.route('**/ocr', () => new Promise(() => {}));
  await phone.pressControl(phone.t('scan.capture'));
  await captureState(phone, 'scan.working.title', 'scan-working');
  await phone.pressControl(phone.t('common.cancel'));
  await phone.setControls({ isAirplaneMode: true });
  await captureState(phone, 'scan.offline.title', 'camera-offline');
  await phone.setControls({ isAirplaneMode: false, serverFault: 'timeout' });
  await phone.pressControl(phone.t('scan.capture'));
  await captureState(phone, 'errors.timeout.title', 'camera-timeout');
});

for (const [name, route, state, options] of [
  [
    'camera-denied',
    'Camera',
    'cameraDenied',
    { controls: { cameraPermission: 'denied' } },
  ],
  ['camera-missing', 'Camera', 'noCamera', { controls: { hasCamera: false } }],
  [
    'camera-failed',
    'Camera',
    'cameraFailed',
    { controls: { cameraFault: 'session' } },
  ],
  [
    'camera-quota',
    'Camera',
    'quotaReached',
    { stores: { usage: EXHAUSTED_USAGE } },
  ],
  [
    'photo-quota',
    'Photo',
    'quotaReached',
    { stores: { usage: EXHAUSTED_USAGE } },
  ],
]) {
  test(name, async ({ phone }) => {
    await openScreen(phone, route, options);
    await captureState(phone, `scan.${state}.title`, name);
  });
}

test('photo', async ({ phone }) => {
  await openScreen(phone, 'Photo');
  await phone.captureScreenshots('photo');
  await phone.pressControl(phone.t('scan.choosePhoto'));
  await phone.captureScreenshots('photo-picker');
  await phone.pressControl('Balloons');
  await captureState(phone, 'scan.errors.no_text.title', 'photo-no-text');
  await phone.setControls({ photosPermission: 'denied' });
  await phone.pressControl(phone.t('scan.chooseAnother'));
  await captureState(phone, 'scan.errors.photos_denied.title', 'photo-denied');
});
