import { decodeGreedily } from './decoder';
import { createTokenizer } from './tokenizer';

// The longest time for which translation keeps the event loop from handling input.
const TIME_SLICE_MS = 16;

/**
 * Loads one translation direction from `directory`, which holds the files that docs/engine.md lists.
 *
 * `translateSentences` rejects with an error named `AbortError` once `signal` is aborted.
 * `release` frees the model's memory after the running translations have ended.
 */
export async function loadTranslationModel({ onnxRuntime, files }, directory) {
  const { source, target } = JSON.parse(
    await files.readText(`${directory}/vocabulary.json`),
  );
  const sourceTokenizer = createTokenizer(source);
  const targetTokenizer = target ? createTokenizer(target) : sourceTokenizer;
  const network = {
    ...(await createSessions(onnxRuntime, directory)),
    createTensor: onnxRuntime.createTensor,
    endId: targetTokenizer.endId,
  };
  const runningTranslations = new Set();

  async function runTranslation(sentences, signal) {
    const beforeStep = createYieldPoint(signal);
    const translations = [];
    for (const sentence of sentences) {
      const sourceIds = [
        ...sourceTokenizer.encodeText(sentence),
        sourceTokenizer.endId,
      ];
      const targetIds = await decodeGreedily(network, sourceIds, beforeStep);
      translations.push(targetTokenizer.decodeTokens(targetIds));
    }
    return translations;
  }

  return {
    translateSentences(sentences, { signal } = {}) {
      const translation = runTranslation(sentences, signal);
      runningTranslations.add(translation);
      return translation.finally(() => runningTranslations.delete(translation));
    },

    async release() {
      await Promise.allSettled([...runningTranslations]);
      await Promise.all([network.encoder.release(), network.decoder.release()]);
    },
  };
}

async function createSessions(onnxRuntime, directory) {
  const createSession = fileName =>
    onnxRuntime.createSession(
      `${directory}/${fileName}`,
      `${directory}/embedding.bin`,
    );
  const encoder = await createSession('encoder.onnx');
  try {
    return { encoder, decoder: await createSession('decoder.onnx') };
  } catch (error) {
    await encoder.release();
    throw error;
  }
}

/** Returns a function that yields to the event loop once per time slice, and throws if `signal` is aborted. */
function createYieldPoint(signal) {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) {
      throw Object.assign(new Error('The translation was aborted'), {
        name: 'AbortError',
      });
    }
  };
}
