import Papa from 'papaparse';

import {
  createTestDevice,
  startServices,
} from '../../../dev/testing/createTestDevice';
import {
  createEntry,
  createSession,
  seedHistory,
} from '../../../dev/testing/historyRecords';

const SCAN = { id: 'scan', mode: 'camera', imageThumbPath: 'thumbnails/a.jpg' };

async function startWithHistory(records) {
  const device = await createTestDevice();
  const services = await startServices(device);
  await seedHistory(services.database, records);
  return {
    ...services,
    ...device,
    listIds: async (...parameters) =>
      (await services.history.listItems(...parameters)).items.map(
        item => item.id,
      ),
  };
}

function createRecords(count, prefix) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${prefix}${index}`,
  }));
}

describe('listing', () => {
  it('merges translations and saved conversations, newest first', async () => {
    const { listIds } = await startWithHistory({
      entries: [
        { id: 'new', createdAt: '2027-01-03T00:00:00.000Z' },
        { id: 'old', createdAt: '2027-01-01T00:00:00.000Z' },
      ],
      sessions: [{ createdAt: '2027-01-02T00:00:00.000Z' }],
    });

    expect(await listIds()).toEqual(['new', 'session', 'old']);
  });

  it('lists each item once when equal timestamps span pages', async () => {
    const { history } = await startWithHistory({
      entries: createRecords(25, 'e'),
      sessions: createRecords(35, 's'),
    });

    const firstPage = await history.listItems();
    const secondPage = await history.listItems({}, firstPage.nextCursor);

    expect(
      new Set([...firstPage.items, ...secondPage.items].map(item => item.id))
        .size,
    ).toBe(60);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('keeps its position when an entry is added between pages', async () => {
    const { history, listIds } = await startWithHistory({
      entries: createRecords(32, 'e'),
    });
    const { nextCursor } = await history.listItems();

    await history.addEntry(createEntry());

    expect(await listIds({}, nextCursor)).toEqual(['e1', 'e0']);
  });

  it.each([
    [{ mode: 'voice' }, ['starredVoice', 'voice']],
    [{ mode: 'conversation' }, ['session']],
    [{ isStarred: true }, ['starredText', 'starredVoice']],
    [{ isStarred: true, mode: 'voice' }, ['starredVoice']],
  ])('applies the filter %j', async (filter, expectedIds) => {
    const { listIds } = await startWithHistory({
      entries: [
        { id: 'voice', mode: 'voice' },
        { id: 'starredVoice', mode: 'voice', starred: true },
        { id: 'starredText', starred: true },
      ],
      sessions: [{}],
    });

    expect(await listIds(filter)).toEqual(expectedIds);
  });

  it('lists a conversation that was saved twice as one item', async () => {
    const { history, conversations } = await startWithHistory({
      sessions: [{}],
    });

    await conversations.saveSession(createSession());

    expect((await history.listItems()).items).toMatchObject([
      {
        kind: 'session',
        title: 'Grand Bazaar',
        sourceText: 'How much is this carpet?',
        turnCount: 2,
      },
    ]);
  });
});

describe('search', () => {
  const TEXTS = ['Işık', 'İSTANBUL', '50% off', 'a_b', "it's", 'Привет'];

  it.each([
    ['isik', ['Işık']],
    ['  IŞIK ', ['Işık']],
    ['istanbul', ['İSTANBUL']],
    ['%', ['50% off']],
    ['_', ['a_b']],
    ['it’s', ["it's"]],
    ['ПРИВЕТ', ['Привет']],
    ['nerede istanbul', ['İSTANBUL']],
    ['hali', ['session']],
    ['bazaar', ['session']],
  ])('for %j finds %j', async (query, expectedIds) => {
    const { listIds } = await startWithHistory({
      entries: TEXTS.map(sourceText => ({ sourceText })),
      sessions: [{}],
    });

    expect(await listIds({ query })).toEqual(expectedIds);
  });

  it('accepts a pasted text of 2,000 words', async () => {
    const { listIds } = await startWithHistory({ entries: [{}] });

    expect(await listIds({ query: 'station '.repeat(2000) })).toEqual([
      'entry',
    ]);
  });
});

describe('deletion', () => {
  it('removes only the given entry', async () => {
    const { history, listIds } = await startWithHistory({
      entries: createRecords(2, 'e'),
    });

    await history.deleteEntry('e0');

    expect(await listIds()).toEqual(['e1']);
  });

  it.each(['deleteEntry', 'clearHistory'])(
    '%s removes the thumbnail',
    async method => {
      const { history, files } = await startWithHistory({ entries: [SCAN] });
      await files.writeText('/data/thumbnails/a.jpg', 'image');

      await history[method]('scan');

      expect(await files.checkExists('/data/thumbnails/a.jpg')).toBe(false);
    },
  );

  it('clearHistory removes translations, conversations and their turns', async () => {
    const { history, database, listIds } = await startWithHistory({
      entries: [{ starred: true }],
      sessions: [{}],
    });

    await history.clearHistory();

    expect(await listIds()).toEqual([]);
    expect(await database.execute('SELECT * FROM conversationTurns')).toEqual(
      [],
    );
  });

  it('clearHistory removes the last export', async () => {
    const { history, files, events } = await startWithHistory({
      entries: [{}],
    });
    await history.exportItems();

    await history.clearHistory();

    expect(await files.checkExists(events.at(-1).path)).toBe(false);
  });
});

describe('export', () => {
  async function exportText(records, filter) {
    const { history, events } = await startWithHistory(records);
    await history.exportItems(filter);
    return events.at(-1).text;
  }

  async function exportRows(records, filter) {
    return Papa.parse(await exportText(records, filter), { header: true }).data;
  }

  it('writes a byte order mark, a header and local times', async () => {
    expect(await exportText({ entries: [{ starred: true }] })).toBe(
      '\uFEFF"Date","Mode","From","To","Original","Translation","Starred","Saved conversation"\r\n' +
        '"2027-01-15 09:00:00","Text","English","Turkish","Where is the station?","İstasyon nerede?","★",',
    );
  });

  it('round-trips quotes, separators, newlines and ğ', async () => {
    const sourceText = '"Dağ", dedi;\nyağmur';

    const [row] = await exportRows({ entries: [{ sourceText }] });

    expect(row.Original).toBe('"Dağ", dedi;\nyağmur');
  });

  it.each(['=1+1', '=1+1\nsecond line', '+90 212', '-5', '@name', ' =1+1'])(
    'escapes the formula %j',
    async sourceText => {
      const [row] = await exportRows({ entries: [{ sourceText }] });

      expect(row.Original).toBe(`'${sourceText}`);
    },
  );

  it('writes the turns of the saved conversations that match the filter', async () => {
    expect(
      await exportRows(
        { entries: [{}], sessions: [{}] },
        { mode: 'conversation' },
      ),
    ).toMatchObject([
      {
        From: 'English',
        Original: 'How much is this carpet?',
        'Saved conversation': 'Grand Bazaar',
      },
      {
        From: 'Turkish',
        Original: 'Bin lira.',
        'Saved conversation': 'Grand Bazaar',
      },
    ]);
  });

  it('writes every page', async () => {
    expect(
      await exportRows({ entries: createRecords(1001, 'e') }),
    ).toHaveLength(1001);
  });
});
