import { TURKISH } from '../../constants/languages';
import { AppError } from '../../utils/AppError';
import { throwIfCancelled } from '../../utils/cancellation';
import { loadTranslationModel } from '../engine';
import { translateTexts } from '../pipeline';
import {
  BASE_LANG_PAIR,
  findPack,
  getModelLanguage,
  listDirections,
  listOfflineLanguages,
} from './catalog';

/**
 * Translates on the device. Models load on first use, and only those of the latest pair stay in memory.
 * Every use and release of a model is a task of `runExclusively`, so none is released during a translation.
 */
export function createOfflineTranslator({
  packs,
  files,
  onnxRuntime,
  subscription,
  deviceStatus,
}) {
  const { store, getDirectory, runExclusively } = packs.installed;
  const modelsByDirection = new Map();
  let diacritics = null;

  async function releaseModelsExcept(directions) {
    for (const [direction, model] of [...modelsByDirection]) {
      if (!directions.includes(direction)) {
        modelsByDirection.delete(direction);
        await model.release();
      }
    }
  }

  function releaseMemory() {
    return runExclusively(() => {
      diacritics = null;
      return releaseModelsExcept([]);
    });
  }

  async function loadModel(pairPacks, direction) {
    if (!modelsByDirection.has(direction)) {
      const pack = pairPacks.find(candidate =>
        listDirections(candidate).includes(direction),
      );
      const model = await loadTranslationModel(
        { onnxRuntime, files },
        `${getDirectory(pack)}/${direction}`,
      );
      modelsByDirection.set(direction, model);
    }
    return modelsByDirection.get(direction);
  }

  async function loadDiacritics(pairPacks) {
    const path = `${getDirectory(findPack(pairPacks, BASE_LANG_PAIR))}/turkish_diacritics.json`;
    diacritics ??= JSON.parse(await files.readText(path));
    return diacritics;
  }

  /** Returns the installed packs that hold the models between the two `languages`. */
  function selectPairPacks(languages) {
    const installedPacks = store.getState().packs;
    const offlineLanguages = listOfflineLanguages(installedPacks);
    if (!languages.every(language => offlineLanguages.includes(language))) {
      throw new AppError('pack_required');
    }
    if (!subscription.store.getState().isPremium) {
      throw new AppError('pack_locked');
    }
    return installedPacks.filter(pack =>
      languages.includes(getModelLanguage(pack)),
    );
  }

  async function translateWithPacks(request, signal) {
    throwIfCancelled(signal);
    const pairPacks = selectPairPacks([request.source, request.target]);
    try {
      await releaseModelsExcept(pairPacks.flatMap(listDirections));
      return await runPipeline(request, {
        diacritics:
          request.source === TURKISH ? await loadDiacritics(pairPacks) : null,
        async translateSentences(sentences, source, target) {
          const model = await loadModel(pairPacks, `${source}-${target}`);
          return model.translateSentences(sentences, { signal });
        },
      });
    } catch (cause) {
      throw new AppError(signal?.aborted ? 'cancelled' : 'pack_damaged', {
        cause,
      });
    }
  }

  /**
   * Resolves to `{ translatedText, glossaryId }` for a `request` of `{ text, source, target }`.
   * Rejects with `pack_required`, `pack_locked`, `pack_damaged` or `cancelled`.
   */
  async function translateText(request, { signal } = {}) {
    throwIfCancelled(signal);
    return (
      (await translateWithoutPacks(request)) ??
      runExclusively(() => translateWithPacks(request, signal))
    );
  }

  store.subscribe(releaseMemory);
  deviceStatus.subscribe(({ isForeground }) => {
    if (!isForeground) {
      releaseMemory();
    }
  });

  return { translateText };
}

async function runPipeline({ text, source, target }, options) {
  const [translation] = await translateTexts({
    texts: [text],
    source,
    target,
    ...options,
  });
  return translation;
}

/** Returns the translation if the phrasebook and the glossary cover the whole text, and otherwise null. */
async function translateWithoutPacks(request) {
  const modelRequiredError = new Error('a sentence needs a model');
  try {
    return await runPipeline(request, {
      diacritics: null,
      translateSentences: () => Promise.reject(modelRequiredError),
    });
  } catch (error) {
    if (error === modelRequiredError) {
      return null;
    }
    throw error;
  }
}
