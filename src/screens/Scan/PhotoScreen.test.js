import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { MENU_ROUTES } from '../../../dev/testing/scans';

const SWAP_LABEL = 'Turkish to English. Swap direction';

async function choosePhoto({ routes, ...options } = {}) {
  const app = await renderApp({
    routes: { ...MENU_ROUTES, ...routes },
    ...options,
  });
  await pressControl('Photo');
  await pressControl('Choose a photo');
  return app;
}

async function openResult(options) {
  const app = await choosePhoto(options);
  fireEvent(await screen.findByTestId('photo-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 520 } },
  });
  return app;
}

describe('choosing a photo', () => {
  it('reports a photo without text', async () => {
    await choosePhoto({ routes: { '/ocr': () => ({ blocks: [] }) } });

    expect(
      await screen.findByText('No text found — try better light'),
    ).toBeOnTheScreen();
  });

  it('offers the system settings if access is denied', async () => {
    const { events } = await choosePhoto({
      controls: { photosPermission: 'denied' },
    });

    await pressControl('Open Settings');

    expect(events).toContainEqual({ type: 'openSettings' });
  });

  it('leads to the paywall when the quota is exhausted', async () => {
    await renderApp({
      stores: { usage: { date: '2027-01-15', imageScansUsed: 3 } },
    });
    await pressControl('Photo');

    await pressControl('Upgrade');

    expect(
      await screen.findByRole('button', { name: /^Restore/ }),
    ).toBeOnTheScreen();
  });

  it('explains a damaged file', async () => {
    await choosePhoto({ choosePhoto: () => Uint8Array.of(0) });

    expect(
      await screen.findByText('This photo couldn’t be opened'),
    ).toBeOnTheScreen();
  });

  it('keeps the result if the picker is cancelled', async () => {
    const { adapters } = await openResult();
    adapters.gallery.pickPhoto = async () => null;

    await pressControl('New photo');

    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });

  it('deletes the image when the screen closes', async () => {
    const { adapters } = await openResult();

    await pressControl('Close');
    await advanceTime(1000);

    expect(await adapters.files.checkExists('/cache')).toBe(false);
  });
});

describe('the result', () => {
  it('covers an item and not its price', async () => {
    await openResult();

    expect(screen.getByText('Stuffed aubergine')).toBeOnTheScreen();
    expect(screen.queryByText('1.250 TL')).toBeNull();
  });

  it('removes the labels in the Original view', async () => {
    await openResult();

    await pressControl('Original', 'radio');

    expect(screen.queryByText('Stuffed aubergine')).toBeNull();
  });

  it('shows the originals too in the List view', async () => {
    await openResult();

    await pressControl('List', 'radio');

    expect(screen.getByText('İmam bayıldı')).toBeOnTheScreen();
  });

  it('describes a tapped dish', async () => {
    await openResult();

    await pressControl('Stuffed aubergine');

    expect(screen.getByText(/olive oil/)).toBeOnTheScreen();
  });

  it('converts 1.250 TL as 1250 lira on an English phone', async () => {
    const snapshot = {
      base: 'USD',
      rates: { TRY: 50 },
      fetchedAt: '2027-01-15T08:00:00Z',
    };
    await openResult({ stores: { rates: { snapshot } } });

    await pressControl('1.250 TL');

    expect(screen.getByText('1.250 TL ≈ $25.00')).toBeOnTheScreen();
  });

  it('shows a price as printed without cached rates', async () => {
    await openResult();

    await pressControl('Stuffed aubergine');

    expect(screen.getByText('1.250 TL')).toBeOnTheScreen();
  });

  it.each([
    ['Translation', 'Tea', 'en'],
    ['Original', 'Çay', 'tr'],
  ])('reads a block of the %s view aloud', async (view, text, language) => {
    const { events } = await openResult();
    await pressControl(view, 'radio');
    await pressControl(text);

    await pressControl('Listen');

    expect(events).toContainEqual(expect.objectContaining({ text, language }));
  });

  it('copies one block', async () => {
    const { adapters } = await openResult();
    await pressControl('Tea');

    await pressControl('Copy');

    expect(await adapters.clipboard.readText()).toBe('Tea');
  });

  it('copies all rows with their prices', async () => {
    const { adapters } = await openResult();

    await pressControl('Copy all');

    expect(await adapters.clipboard.readText()).toBe(
      'Stuffed aubergine 1.250 TL\nTea',
    );
  });

  it('swaps the direction and back', async () => {
    await openResult();

    await pressControl(SWAP_LABEL);
    await pressControl('English to Turkish. Swap direction');

    expect(await screen.findByText('Tea')).toBeOnTheScreen();
  });

  it('keeps the translation beside the error of a failed swap', async () => {
    const { setControls } = await openResult();
    await setControls({ serverFault: 'timeout' });

    await pressControl(SWAP_LABEL);

    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
    expect(screen.getByText('Tea')).toBeOnTheScreen();
  });
});
