import { decodeGreedily } from './decoder';
import { createTokenizer } from './tokenizer';

/**
 * Loads one translation direction from `directory`, which holds the files that docs/engine.md lists.
 *
 * `translateSentences` rejects with `cancelled` once `signal` is aborted.
 * `release` frees the model's memory, and must not be called during a translation.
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

  return {
    async translateSentences(sentences, { signal } = {}) {
      const translations = [];
      for (const sentence of sentences) {
        const sourceIds = [
          ...sourceTokenizer.encodeText(sentence),
          sourceTokenizer.endId,
        ];
        const targetIds = await decodeGreedily(network, sourceIds, signal);
        translations.push(targetTokenizer.decodeTokens(targetIds));
      }
      return translations;
    },

    release: () =>
      Promise.all([network.encoder.release(), network.decoder.release()]),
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
