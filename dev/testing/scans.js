const MENU_TRANSLATIONS = {
  'İmam bayıldı': {
    translatedText: 'Stuffed aubergine',
    glossaryId: 'imam-bayildi',
  },
  Çay: { translatedText: 'Tea' },
};

/** Creates a block as `/ocr` returns it. */
export function createBlock(text, [x, y, width, height, angle = 0], fields) {
  return { text, box: { x, y, width, height, angle }, lineCount: 1, ...fields };
}

/** The API's answers for a photo of a Turkish menu. Into Turkish, every text stays as it is. */
export const MENU_ROUTES = {
  '/ocr': () => ({
    blocks: [
      createBlock('İmam bayıldı', [200, 400, 340, 70]),
      createBlock('1.250 TL', [1000, 400, 230, 70]),
      createBlock('Çay', [200, 520, 110, 70]),
    ],
  }),
  '/translate/batch': ({ texts, source, target, detect }) => ({
    ...(detect ? { source: 'tr', target: 'en' } : { source, target }),
    translations: texts.map(
      text => (detect && MENU_TRANSLATIONS[text]) || { translatedText: text },
    ),
  }),
};
