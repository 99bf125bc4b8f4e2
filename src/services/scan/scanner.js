import uuid from 'react-native-uuid';

import { requestTextRecognition } from '../../api/ocr';
import { requestBatchTranslation } from '../../api/translation';
import { AppError } from '../../utils/AppError';
import { throwIfCancelled } from '../../utils/cancellation';
import { joinBlockTexts } from './rows';
import { createScanFiles, MAX_IMAGE_DIMENSION } from './scanFiles';

/**
 * Translates the text in images. A scan is `{ image, translation, entry }`: `translation` is
 * `{ source, target, blocks }` in the direction that was used, and `entry` is its History entry.
 */
export function createScanner({
  apiClient,
  deviceStatus,
  files,
  gallery,
  history,
  imageEditor,
  translator,
}) {
  const { prepareImage, deleteImage, saveThumbnail, deleteThumbnail } =
    createScanFiles({ files, imageEditor });
  // A retry after a failed translation does not upload its image again.
  const recognitionsByImage = new WeakMap();

  async function recognizeBlocks({ image, source, target }, options) {
    const languages = [source, target];
    const cacheKey = languages.join();
    if (recognitionsByImage.get(image)?.cacheKey !== cacheKey) {
      const imagePart = await imageEditor.createUploadPart(image.path);
      const { blocks } = await requestTextRecognition(
        apiClient,
        { imagePart, languages },
        options,
      );
      recognitionsByImage.set(image, { cacheKey, blocks });
    }
    return recognitionsByImage.get(image).blocks;
  }

  async function translateBlocks(blocks, direction, options) {
    const texts = blocks.map(block => block.text);
    const { source, target, translations } = await requestBatchTranslation(
      apiClient,
      { texts, ...direction },
      options,
    );
    return {
      source,
      target,
      blocks: blocks.map(({ text, box, lineCount }, index) => ({
        index,
        text,
        box,
        lineCount,
        ...translations[index],
      })),
    };
  }

  async function translateImage(request, options) {
    const { source, target } = request;
    if (source === target) {
      throw new AppError('identical_languages');
    }
    if (!deviceStatus.getState().isOnline) {
      throw new AppError('offline');
    }
    const blocks = await recognizeBlocks(request, options);
    if (blocks.length === 0) {
      throw new AppError('no_text');
    }
    return translateBlocks(blocks, { source, target, detect: true }, options);
  }

  /** Charges one scan and saves one History entry. `image` comes from `prepareImage`. */
  async function scanImage({ mode, image, source, target }, options = {}) {
    let translation;
    let imageThumbPath;
    let savedEntry;
    try {
      const entry = await translator.runTranslation(
        { mode, signal: options.signal },
        async () => {
          translation = await translateImage(
            { image, source, target },
            options,
          );
          imageThumbPath = await saveThumbnail(image);
          return { ...getEntryFields(translation), imageThumbPath };
        },
      );
      savedEntry = await history.getEntry(entry.id).catch(() => null);
      return { image, translation, entry };
    } finally {
      if (!savedEntry) {
        await deleteThumbnail(imageThumbPath);
      }
    }
  }

  /**
   * Resolves to `scan` in the other direction, free of charge, and replaces its History entry.
   * If that cannot be saved, the previous entry remains and `onSaveError` is called.
   */
  async function reverseScan(scan, { onSaveError, ...options } = {}) {
    const { source, target, blocks } = scan.translation;
    const translation =
      scan.previousTranslation ??
      (await translateBlocks(
        blocks,
        { source: target, target: source, detect: false },
        options,
      ));
    const reversedScan = {
      ...scan,
      translation,
      previousTranslation: scan.translation,
    };
    const entry = {
      ...scan.entry,
      ...getEntryFields(translation),
      id: uuid.v4(),
      // Deleting an entry deletes its thumbnail, so the replacement needs its own.
      imageThumbPath: await saveThumbnail(scan.image),
    };
    try {
      throwIfCancelled(options.signal);
      await history.addEntry(entry);
    } catch {
      await deleteThumbnail(entry.imageThumbPath);
      throwIfCancelled(options.signal);
      onSaveError();
      return reversedScan;
    }
    await history.deleteEntry(scan.entry.id).catch(onSaveError);
    return { ...reversedScan, entry };
  }

  return {
    pickPhoto: () => gallery.pickPhoto({ maxDimension: MAX_IMAGE_DIMENSION }),
    prepareImage,
    deleteImage,
    scanImage,
    reverseScan,
  };
}

function getEntryFields({ source, target, blocks }) {
  return {
    sourceLang: source,
    targetLang: target,
    sourceText: joinBlockTexts(blocks, 'text'),
    translatedText: joinBlockTexts(blocks, 'translatedText'),
  };
}
