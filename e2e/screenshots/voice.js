import { expect, test } from '../support/fixtures';
import { getReadings, holdMicrophone, speakSentence } from '../support/speech';

const TURNS = [
  ['en', 'When does the Kadıköy ferry leave?'],
  ['tr', 'Feribot on dakika içinde kalkıyor.'],
  ['en', 'Can I pay by card?'],
  ['tr', 'Evet, tabii. İyi yolculuklar!'],
];

async function launchScreen(phone, route, { controls, settings } = {}) {
  await phone.launchApp({
    controls: {
      ...(route === 'Conversation' && { subscription: 'active' }),
      ...controls,
    },
    settings: { sourceLang: 'en', targetLang: 'tr', ...settings },
  });
  await phone.openScreen(route);
}

async function speakTurns(phone, turns) {
  for (const [index, [language, text]] of turns.entries()) {
    await speakSentence(phone, language, text);
    await expect.poll(() => getReadings(phone)).toHaveLength(index + 1);
  }
}

test('voice', async ({ phone, page }) => {
  await launchScreen(phone, 'Voice');
  await phone.captureScreenshots('voice-empty');
  await holdMicrophone(
    phone,
    'en',
    'Could we have a table for two by the window?',
  );
  await phone.captureScreenshots('voice-listening');
  await page.mouse.up();
  await phone.getControl(phone.t('translation.speak')).waitFor();
  await phone.captureScreenshots('voice-result');
});

test('voice failures', async ({ phone }) => {
  await launchScreen(phone, 'Voice', {
    controls: { isAirplaneMode: true, hasOfflineSpeechData: false },
  });
  await speakSentence(phone, 'en', 'Hello');
  await phone.captureScreenshots('voice-offline');
  await phone.setControls({ isAirplaneMode: false, serverFault: 'timeout' });
  await speakSentence(phone, 'en', 'Is there a pharmacy near the hotel?');
  await phone.captureScreenshots('voice-timeout');
});

test('voice without permission', async ({ phone }) => {
  await launchScreen(phone, 'Voice', {
    controls: { microphonePermission: 'denied' },
  });
  await phone.captureScreenshots('voice-denied');
});

test('conversation', async ({ phone, page }) => {
  await launchScreen(phone, 'Conversation');
  await phone.captureScreenshots('conversation-empty');
  await speakTurns(phone, TURNS.slice(0, 2));
  await phone.captureScreenshots('conversation');
  await holdMicrophone(phone, 'en', 'Where can I buy a ticket');
  await phone.captureScreenshots('conversation-live');
  await phone.setControls({ serverFault: 'timeout' });
  await page.mouse.up();
  await speakSentence(phone, 'tr', 'Gişe hemen sağda.');
  await phone.captureScreenshots('conversation-failed-turn');
  await phone.pressControl(phone.t('common.close'));
  await phone.captureScreenshots('conversation-leave');
});

test('conversation as a chat, then saved', async ({ phone }) => {
  await launchScreen(phone, 'Conversation');
  await phone.pressControl(phone.t('conversation.chatLayout'));
  await phone.captureScreenshots('conversation-chat-empty');
  await speakTurns(phone, TURNS);
  await phone.captureScreenshots('conversation-chat');
  await phone.setControls({ subscription: 'expired', isForeground: false });
  await phone.setControls({ isForeground: true });
  await phone.getText(phone.t('conversation.locked.title')).waitFor();
  await phone.captureScreenshots('conversation-locked');
  await phone.pressControl(phone.t('common.save'));
  await phone.captureScreenshots('conversation-save');
  await phone
    .getControl(phone.t('conversation.save.field'), 'textbox')
    .fill('Eminönü');
  await phone.pressControl(phone.t('conversation.save.action'));
  await phone.getControl(phone.t('conversation.saved')).waitFor();
  await phone.restartApp();
  await phone.openScreen('History');
  await phone.getText('Eminönü').click();
  await phone.captureScreenshots('conversation-saved');
});

test('conversation without speech data', async ({ phone }) => {
  await launchScreen(phone, 'Conversation', {
    controls: { isAirplaneMode: true, hasOfflineSpeechData: false },
  });
  await speakSentence(phone, 'tr', 'Merhaba');
  await phone.captureScreenshots('conversation-offline');
  await phone.pressControl(phone.t('voice.typeInstead'));
  await phone
    .getControl(phone.t('conversation.message'), 'textbox')
    .fill('Nereye gitmek istiyorsunuz?');
  await phone.captureScreenshots('conversation-typing');
});

test('conversation without permission', async ({ phone }) => {
  await launchScreen(phone, 'Conversation', {
    controls: { microphonePermission: 'denied' },
  });
  await phone.captureScreenshots('conversation-denied');
});

test('conversation in Persian', async ({ phone }) => {
  await launchScreen(phone, 'Conversation', { settings: { sourceLang: 'fa' } });
  await speakTurns(phone, [
    ['fa', 'ایستگاه اتوبوس کجاست؟'],
    ['tr', 'Düz gidin, ikinci sokaktan sağa dönün.'],
  ]);
  await phone.captureScreenshots('conversation-fa');
});
