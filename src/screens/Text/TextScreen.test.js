import { act, fireEvent, screen } from '@testing-library/react-native';

import { createResponseError } from '../../../dev/fakes/network';
import {
  advanceTime,
  doublePressControl,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { InputCard } from './InputCard';

const STATION_RESPONSE = {
  translatedText: 'İstasyon nerede?',
  detectedLang: null,
};

async function openTextScreen({
  respond = () => STATION_RESPONSE,
  ...options
} = {}) {
  const app = await renderApp({
    routes: { '/translate': respond },
    ...options,
  });
  await pressControl('Text', 'tab');
  return app;
}

function getInput() {
  return screen.getByLabelText('Text to translate');
}

async function translateText(text = 'Where is the station?') {
  fireEvent.changeText(getInput(), text);
  await pressControl('Translate');
}

describe('translating', () => {
  it('shows the translation', async () => {
    await openTextScreen();

    await translateText();

    expect(await screen.findByText('İstasyon nerede?')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { requests } = await openTextScreen();

    await translateText();
    await pressControl('Translate');

    expect(
      requests.filter(request => request.path === '/translate'),
    ).toHaveLength(1);
  });

  it('ignores a response that arrives after a newer one', async () => {
    let sendLateResponse;
    const lateResponse = new Promise(resolve => (sendLateResponse = resolve));
    await openTextScreen({
      respond: ({ text }) =>
        text === 'First' ? lateResponse : STATION_RESPONSE,
    });
    await translateText('First');
    await translateText();

    await act(async () => sendLateResponse({ translatedText: 'Birinci' }));

    expect(screen.getByText('İstasyon nerede?')).toBeOnTheScreen();
  });

  it('shows the reversed direction when the target language is detected', async () => {
    await openTextScreen({
      respond: () => ({ translatedText: 'Okay', detectedLang: 'tr' }),
    });
    await pressControl('Auto-detect', 'switch');

    await translateText('tamam');

    expect(await screen.findByText('TURKISH DETECTED')).toBeOnTheScreen();
    expect(screen.getByText('ENGLISH')).toBeOnTheScreen();
  });

  it('labels the ingredients of a dish as usual, not certain', async () => {
    await openTextScreen({
      respond: () => ({ translatedText: 'Baklava', glossaryId: 'baklava' }),
    });

    await translateText('Baklava');

    expect(await screen.findByText('Usually contains')).toBeOnTheScreen();
  });

  it('translates a sample phrase with one tap', async () => {
    await openTextScreen({
      respond: () => ({ translatedText: 'Hesap, lütfen.' }),
    });

    await pressControl('The bill, please.');

    expect(await screen.findByText('Hesap, lütfen.')).toBeOnTheScreen();
  });
});

describe('input', () => {
  it('appends pasted text', async () => {
    await openTextScreen({ controls: { clipboardText: 'Kadıköy' } });
    fireEvent.changeText(getInput(), 'Take me to');

    await pressControl('Paste');

    expect(getInput()).toHaveDisplayValue('Take me to Kadıköy');
  });

  it('says by how much a text is too long', async () => {
    await openTextScreen();

    fireEvent.changeText(getInput(), 'a'.repeat(5012));

    expect(
      screen.getByText('That’s 12 characters too long.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(5001)],
  ])('disables Translate when the text is %s', async (_name, text) => {
    await openTextScreen();

    fireEvent.changeText(getInput(), text);

    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  });

  it('renders only the input card on a keystroke in a long text', async () => {
    await openTextScreen();
    fireEvent.changeText(getInput(), 'a'.repeat(4999));
    const cardElements = screen.UNSAFE_getByType(InputCard).findAll(() => true);
    const otherElements = screen.root.findAll(
      element => !cardElements.includes(element),
    );
    const previousProps = otherElements.map(element => element.props);

    fireEvent.changeText(getInput(), 'a'.repeat(5000));

    // A component that renders gives each of its children a new props object.
    const renderedCount = otherElements.filter(
      (element, index) => element.props !== previousProps[index],
    ).length;
    expect(screen.getByText('5,000 / 5,000')).toBeOnTheScreen();
    expect(renderedCount).toBe(0);
  });

  it('moves the result into the input on swap', async () => {
    await openTextScreen();
    await translateText();

    await pressControl('Swap languages');

    expect(getInput()).toHaveDisplayValue('İstasyon nerede?');
  });
});

describe('failures', () => {
  it('translates the same input on Retry after a timeout', async () => {
    const { setControls } = await openTextScreen({
      controls: { serverFault: 'timeout' },
    });
    await translateText();
    await setControls({ serverFault: 'none' });

    await pressControl('Retry');

    expect(await screen.findByText('İstasyon nerede?')).toBeOnTheScreen();
  });

  it.each([
    ['timeout', 'That took too long'],
    ['rate_limited', 'Too many requests'],
    ['overloaded', 'Lisan is very busy'],
    ['language_unavailable', 'This language pair isn’t available right now'],
    ['code_from_a_newer_server', 'Something went wrong'],
  ])('explains %s', async (serverFault, expectedTitle) => {
    await openTextScreen({ controls: { serverFault } });

    await translateText();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers Phrases without a connection or a pack', async () => {
    await openTextScreen({ controls: { isAirplaneMode: true } });
    await translateText();

    await pressControl('Open Phrases');

    expect(screen.getByRole('heading', { name: 'Phrases' })).toBeOnTheScreen();
  });

  it('names the language whose model is being installed', async () => {
    await openTextScreen({
      controls: { serverFault: 'model_preparing', languageTag: 'de-DE' },
    });

    await translateText('Hallo');

    expect(await screen.findByText('Getting German ready…')).toBeOnTheScreen();
  });

  it('retries by itself until the model is installed', async () => {
    const respond = jest
      .fn()
      .mockRejectedValueOnce(createResponseError('model_preparing'))
      .mockResolvedValue(STATION_RESPONSE);
    await openTextScreen({ respond });
    await translateText();

    await advanceTime(2000);

    expect(screen.getByText('İstasyon nerede?')).toBeOnTheScreen();
  });

  it('shows a translation that could not be saved, with a notice', async () => {
    const { setControls } = await openTextScreen();
    await setControls({ isStorageFull: true });

    await translateText();

    expect(await screen.findByText('İstasyon nerede?')).toBeOnTheScreen();
    expect(screen.getByText(/wasn’t saved to History/)).toBeOnTheScreen();
  });
});

describe('result actions', () => {
  let app;

  beforeEach(async () => {
    app = await openTextScreen();
    await translateText();
  });

  it('copies the translation', async () => {
    await pressControl('Copy');

    expect(app.controls.getState().clipboardText).toBe('İstasyon nerede?');
  });

  it('shares the translation', async () => {
    await pressControl('Share');

    expect(app.events).toContainEqual({
      type: 'shareText',
      text: 'İstasyon nerede?',
    });
  });

  it('speaks the translation in its language', async () => {
    await pressControl('Listen');

    expect(app.events).toContainEqual({
      type: 'speakText',
      text: 'İstasyon nerede?',
      language: 'tr',
      rate: 1,
    });
  });

  it('says when the phone has no voice for the language', async () => {
    await app.setControls({ hasVoices: false });

    await pressControl('Listen');

    expect(
      await screen.findByText(/This phone has no Turkish voice/),
    ).toBeOnTheScreen();
  });

  it('saves a star', async () => {
    await pressControl('Add star');

    expect(
      await app.adapters.database.execute('SELECT starred FROM translations'),
    ).toEqual([{ starred: 1 }]);
  });

  it('saves an unsaved entry once when its star gets a double tap', async () => {
    await app.setControls({ isStorageFull: true });
    await translateText('Unsaved');
    await screen.findByText(/wasn’t saved to History/);
    await app.setControls({ isStorageFull: false });

    await doublePressControl('Add star');
    await advanceTime(100);

    expect(
      await app.adapters.database.execute(
        "SELECT starred FROM translations WHERE sourceText = 'Unsaved'",
      ),
    ).toEqual([{ starred: 0 }]);
  });

  it('opens the large view', async () => {
    await pressControl('Show full screen');

    expect(
      screen.getByRole('button', { name: 'Turn towards the other person' }),
    ).toBeOnTheScreen();
  });
});
