import { screen } from '@testing-library/react-native';

import { createPackServer, createTestPack } from '../../../dev/testing/packs';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { ListRow } from '../../components/common';

async function openPacksScreen({ packs, controls } = {}) {
  const server = createPackServer(packs);
  const app = await renderApp({
    ...server.deviceOptions,
    controls: { subscription: 'active', ...controls },
  });
  await pressAndWait('Offline packs');
  return { ...app, server };
}

async function pressAndWait(name, durationMs = 100) {
  await pressControl(name);
  await advanceTime(durationMs);
}

async function reopenScreen() {
  await pressAndWait('Back');
  await pressAndWait('Offline packs');
}

describe('the list', () => {
  it('shows the free storage', async () => {
    await openPacksScreen();

    expect(screen.getByText('18.4 GB free')).toBeOnTheScreen();
  });

  it('adds the size of a missing base to a pack’s own', async () => {
    await openPacksScreen();

    expect(screen.getByText('3 MB + 3 MB for English')).toBeOnTheScreen();
  });

  it('omits packs of an unknown format or language', async () => {
    await openPacksScreen({
      packs: [
        createTestPack('tr-en'),
        createTestPack('tr-sv', { formatVersion: 2 }),
        createTestPack('tr-xx'),
      ],
    });

    expect(screen.getAllByRole('button', { name: /^Download/ })).toHaveLength(
      1,
    );
  });

  it('explains that the server has no packs', async () => {
    await openPacksScreen({ packs: [] });

    expect(screen.getByText('No packs to download yet')).toBeOnTheScreen();
  });

  it('loads on retry after a server error', async () => {
    const { setControls } = await openPacksScreen({
      controls: { serverFault: 'internal_error' },
    });
    await setControls({ serverFault: 'none' });

    await pressAndWait('Retry');

    expect(
      screen.getByRole('button', { name: 'Download English pack' }),
    ).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { setControls } = await openPacksScreen({
      controls: { isAirplaneMode: true },
    });

    await setControls({ isAirplaneMode: false });

    expect(
      await screen.findByRole('button', { name: 'Download English pack' }),
    ).toBeOnTheScreen();
  });
});

describe('a download', () => {
  it('shows its progress', async () => {
    const { server } = await openPacksScreen();
    server.pauseAt(1_000_000);

    await pressAndWait('Download English pack');

    expect(
      screen.getByRole('progressbar', { name: 'English download' }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  it('renders no row again when its progress changes', async () => {
    await openPacksScreen({ controls: { downloadDelayMs: 1000 } });
    await pressAndWait('Download Swedish pack', 1500);
    // A component gets a new props object whenever its parent renders.
    const listRowProps = () =>
      screen.UNSAFE_getAllByType(ListRow).map(row => row.props);
    const previousProps = listRowProps();

    await advanceTime(1000);

    expect(screen.getByText('2 of 3 MB')).toBeOnTheScreen();
    expect(listRowProps().map(props => previousProps.includes(props))).toEqual([
      true,
      true,
    ]);
  });

  it('continues after the screen is left', async () => {
    await openPacksScreen({ controls: { downloadDelayMs: 1000 } });
    await pressAndWait('Download English pack');

    await pressAndWait('Back', 5000);
    await pressAndWait('Offline packs');

    expect(screen.getByText('3 MB · Installed')).toBeOnTheScreen();
  });

  it('reduces the free storage', async () => {
    await openPacksScreen({ controls: { storageMegabytes: 100 } });

    await pressAndWait('Download Swedish pack');

    expect(screen.getByText('95 MB free')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await openPacksScreen({ controls: { downloadDelayMs: 1000 } });
    await pressAndWait('Download English pack');

    await pressAndWait('Cancel English download', 5000);

    expect(
      screen.getByRole('button', { name: 'Download English pack' }),
    ).toBeOnTheScreen();
  });

  it('waits for a connection in airplane mode', async () => {
    const { setControls } = await openPacksScreen({
      controls: { downloadDelayMs: 1000 },
    });
    await pressAndWait('Download English pack');

    await setControls({ isAirplaneMode: true });
    await advanceTime(60_000);

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('shows where it stopped', async () => {
    const { server } = await openPacksScreen();
    server.failAt(1_000_000);

    await pressAndWait('Download English pack', 16_000);

    expect(screen.getByText('Stopped at 39%')).toBeOnTheScreen();
  });

  it('can be retried after it was corrupt', async () => {
    const { setControls } = await openPacksScreen({
      controls: { isDownloadCorrupt: true },
    });
    await pressAndWait('Download English pack');
    await setControls({ isDownloadCorrupt: false });

    await pressAndWait('Retry English download');

    expect(screen.getByText('3 MB · Installed')).toBeOnTheScreen();
  });

  it('shows the required size when storage is short', async () => {
    await openPacksScreen({ controls: { storageMegabytes: 4 } });

    await pressAndWait('Download Swedish pack');

    expect(screen.getByText(/needs 11 MB\. Free up 7 MB/)).toBeOnTheScreen();
  });
});

describe('an installed pack', () => {
  it('can be updated when the server has a new version', async () => {
    const { server } = await openPacksScreen();
    await pressAndWait('Download English pack');
    server.packs = [createTestPack('tr-en', { version: 2 })];
    await reopenScreen();

    await pressAndWait('Update English pack');

    expect(screen.getByText('3 MB · Installed')).toBeOnTheScreen();
  });

  it('stays when its deletion is not confirmed', async () => {
    await openPacksScreen();
    await pressAndWait('Download English pack');

    await pressAndWait('Delete English pack');
    await pressAndWait('Cancel');

    expect(screen.getByText('1 pack uses 3 MB')).toBeOnTheScreen();
  });

  it('is named before the deletion of its base', async () => {
    await openPacksScreen();
    await pressAndWait('Download Swedish pack');

    await pressAndWait('Delete English pack');

    expect(screen.getByText(/^Your Swedish pack needs it/)).toBeOnTheScreen();
  });

  it('is marked after the deletion of its base', async () => {
    await openPacksScreen();
    await pressAndWait('Download Swedish pack');

    await pressAndWait('Delete English pack');
    await pressAndWait('Delete');

    expect(screen.getByText('Needs the English pack')).toBeOnTheScreen();
  });
});

describe('without Premium', () => {
  it.each(['Upgrade', 'Download English pack'])(
    'opens the paywall from "%s"',
    async name => {
      await openPacksScreen({ controls: { subscription: 'none' } });

      await pressAndWait(name);

      expect(
        screen.getByRole('button', { name: /^Restore/ }),
      ).toBeOnTheScreen();
    },
  );

  it('deletes a locked pack', async () => {
    const { setControls } = await openPacksScreen();
    await pressAndWait('Download English pack');
    await setControls({ subscription: 'none', isForeground: false });
    await setControls({ isForeground: true });
    await screen.findByText('3 MB · Locked');

    await pressAndWait('Delete English pack');
    await pressAndWait('Delete');

    expect(screen.getByText('No packs installed yet')).toBeOnTheScreen();
  });
});
