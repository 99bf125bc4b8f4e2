import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { throwIfCancelled } from '../../utils/cancellation';
import { findPack, listDirections, PACK } from './catalog';
import { createMutex } from './mutex';

const RECORD_NAME = 'pack.json';
const RECORD = v.pipe(v.string(), v.parseJson(), PACK);

/**
 * The packs on disk, as a store of `{ packs }`. A directory holds a complete pack if and only if it has a record file.
 *
 * No pack's files are replaced or deleted during a task of `runExclusively`.
 */
export async function loadInstalledPacks({ files }) {
  const rootDirectory = `${files.dataDirectory}/packs/installed`;
  const getDirectory = pack => `${rootDirectory}/${pack.sha256}`;
  const runExclusively = createMutex();
  const store = createStore(() => ({ packs: [] }));

  /** Lists `newPacks` in place of the installed version of `langPair`, and returns that version. */
  function replaceEntry(langPair, newPacks) {
    const { packs } = store.getState();
    const previousPack = findPack(packs, langPair);
    store.setState({
      packs: [...packs.filter(pack => pack !== previousPack), ...newPacks],
    });
    return previousPack;
  }

  function deleteFiles(pack) {
    return runExclusively(async () => {
      await files.deletePath(`${getDirectory(pack)}/${RECORD_NAME}`);
      await files.deletePath(getDirectory(pack));
    });
  }

  async function registerPack(pack) {
    const previousPack = replaceEntry(pack.langPair, [pack]);
    if (previousPack) {
      await deleteFiles(previousPack);
    }
  }

  /** Extracts the verified archive beside `archivePath`, then installs it with one rename. */
  async function installPack(pack, archivePath, signal) {
    const stagingDirectory = `${archivePath}.staging`;
    await files.deletePath(stagingDirectory);
    for (const direction of listDirections(pack)) {
      await files.createDirectory(`${stagingDirectory}/${direction}`);
    }
    await files.extractArchive(archivePath, stagingDirectory);
    await files.writeText(
      `${stagingDirectory}/${RECORD_NAME}`,
      JSON.stringify(pack),
    );
    await files.createDirectory(rootDirectory);
    await runExclusively(async () => {
      throwIfCancelled(signal);
      await files.deletePath(getDirectory(pack));
      await files.movePath(stagingDirectory, getDirectory(pack));
    });
    await registerPack(pack);
  }

  async function deletePack(langPair) {
    const pack = replaceEntry(langPair, []);
    if (pack) {
      await deleteFiles(pack);
    }
  }

  /** Returns the pack in `directory`, or completes its interrupted deletion and returns null. */
  async function recoverPack(directory) {
    if (await files.checkExists(`${directory}/${RECORD_NAME}`)) {
      return v.parse(
        RECORD,
        await files.readText(`${directory}/${RECORD_NAME}`),
      );
    }
    await files.deletePath(directory);
    return null;
  }

  // A pack with an unreadable record is left out, so that it cannot keep the app from starting.
  const names = await files.listDirectory(rootDirectory);
  const results = await Promise.allSettled(
    names.map(name => recoverPack(`${rootDirectory}/${name}`)),
  );
  const recoveredPacks = results.flatMap(result => result.value ?? []);
  // An interrupted update leaves two versions, of which the later one replaces the earlier.
  await Promise.allSettled(
    recoveredPacks
      .sort((first, second) => first.version - second.version)
      .map(registerPack),
  );

  return { store, getDirectory, runExclusively, installPack, deletePack };
}
