import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  createTestDevice,
  startServices,
} from '../../../dev/testing/createTestDevice';
import { seedHistory } from '../../../dev/testing/historyRecords';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const ENTRIES = [
  {},
  { mode: 'voice', sourceText: 'Light', translatedText: 'Işık' },
];

const waitForQueries = () => advanceTime(100);

async function openHistory(records = { entries: ENTRIES }) {
  const { database } = await startServices(await createTestDevice());
  await seedHistory(database, records);
  const app = await renderApp({ database });
  await pressControl('History', 'tab');
  await waitForQueries();
  return { ...app, database };
}

async function listRowTitles() {
  await waitForQueries();
  return screen
    .queryAllByLabelText(/English [→⇄] Turkish/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

function requestDeletion(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('filters', () => {
  it('narrows the list to a mode', async () => {
    await openHistory();

    await pressControl('Voice', 'radio');

    expect(await listRowTitles()).toEqual(['Light']);
  });

  it('narrows the list as the user types', async () => {
    await openHistory();

    fireEvent.changeText(screen.getByLabelText('Search history'), 'isik');

    expect(await listRowTitles()).toEqual(['Light']);
  });

  it('lists a newly starred row under Starred', async () => {
    await openHistory();
    fireEvent.press(screen.getAllByLabelText('Add star')[1]);

    await pressControl('Starred', 'checkbox');

    expect(await listRowTitles()).toEqual(['Where is the station?']);
  });

  it('offers a way back when nothing matches', async () => {
    await openHistory();
    await pressControl('Photo', 'radio');

    await pressControl('Show everything');

    expect(await listRowTitles()).toHaveLength(2);
  });
});

describe('deletion', () => {
  it('deletes a row through its accessibility action', async () => {
    await openHistory();

    requestDeletion(/^Light/);
    await pressControl('Delete');

    expect(await listRowTitles()).toEqual(['Where is the station?']);
  });

  it('deletes a saved conversation', async () => {
    await openHistory({ sessions: [{}] });

    requestDeletion(/^Grand Bazaar/);
    await pressControl('Delete');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('returns to the list after deleting an opened entry', async () => {
    await openHistory();
    await pressControl(/^Light/);

    await pressControl('Delete');
    fireEvent.press(screen.getByText('Delete'));

    expect(await listRowTitles()).toEqual(['Where is the station?']);
  });

  it('keeps everything when Clear all is cancelled', async () => {
    await openHistory();

    await pressControl('Clear all');
    await pressControl('Cancel');

    expect(await listRowTitles()).toHaveLength(2);
  });

  it('reports a failed deletion', async () => {
    const { database } = await openHistory();
    jest
      .spyOn(database, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    requestDeletion(/^Light/);
    await pressControl('Delete');

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});

it('copies the original of an opened entry', async () => {
  const { controls } = await openHistory();
  await pressControl(/^Light/);

  await pressControl('Copy the original');

  expect(controls.getState().clipboardText).toBe('Light');
});

it('opens a saved conversation', async () => {
  await openHistory({ sessions: [{}] });

  await pressControl(/^Grand Bazaar/);

  expect(
    await screen.findByRole('heading', { name: 'Grand Bazaar' }),
  ).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await openHistory({
    entries: Array.from({ length: 35 }, (_, index) => ({ id: `e${index}` })),
  });

  fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
  await waitForQueries();

  expect(
    screen.UNSAFE_getByType(SectionList).props.sections[0].data,
  ).toHaveLength(35);
});

it('recovers from a failed read on Retry', async () => {
  const { database } = await openHistory();
  jest
    .spyOn(database, 'execute')
    .mockRejectedValueOnce(new Error('database is locked'));
  await pressControl('Voice', 'radio');

  await pressControl('Retry');

  expect(await listRowTitles()).toEqual(['Light']);
});

it('exports only the filtered list', async () => {
  const { events } = await openHistory();
  await pressControl('Voice', 'radio');

  await pressControl('Export as a spreadsheet');
  await waitForQueries();

  expect(events.at(-1).text.split('\r\n').slice(1)).toEqual([
    expect.stringContaining('"Light","Işık"'),
  ]);
});

it('reports a failed export', async () => {
  const { setControls } = await openHistory();
  await setControls({ isStorageFull: true });

  await pressControl('Export as a spreadsheet');

  expect(await screen.findByText(/The export didn’t work/)).toBeOnTheScreen();
});
