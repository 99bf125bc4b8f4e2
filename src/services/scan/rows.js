import { foldText } from '../../utils/text';
import { parseAmount } from '../tools/amounts';
import { createProjection } from './geometry';

const PRICE_LANGUAGE_TAG = 'tr-TR';
// A space separates thousands only at the start of a text: `Menü 2 250 TL` costs 250 lira.
const LIRA_PRICE_PATTERN =
  /(?:₺|\bTL) ?\d+(?:[.,]\d+| \d{3}$)*|(?:^\d{1,3}(?: \d{3})+|\d+)(?:[.,]\d+)*(?:[.,]-)? ?(?:₺|TL\b|TRY\b|lira\b)(?!\d)/gi;

/** Tells whether the translation of a block or a row differs from its original in more than case and accents. */
export function isTranslated({ text, translatedText }) {
  return foldText(text) !== foldText(translatedText) && !isAmount(text);
}

/** Returns the blocks without the amounts that follow an item on its line. Those become its `amountBlocks`. */
export function groupRows(blocks) {
  const rows = [];
  for (const block of blocks) {
    const lastRow = rows[rows.length - 1];
    if (
      lastRow &&
      isAmount(block.text) &&
      isOnSameLine(lastRow.box, block.box)
    ) {
      lastRow.amountBlocks.push(block);
    } else {
      rows.push({ ...block, amountBlocks: [] });
    }
  }
  return rows;
}

/** Returns one line for each row. `field` is `text` or `translatedText`. */
export function joinBlockTexts(blocks, field) {
  return groupRows(blocks)
    .map(row =>
      [row[field], ...row.amountBlocks.map(block => block.text)].join(' '),
    )
    .join('\n');
}

/** Returns the `{ text, amount }` of each price in `text` that is marked as lira. */
export function findLiraPrices(text) {
  return (text.match(LIRA_PRICE_PATTERN) ?? [])
    .map(priceText => ({
      text: priceText,
      amount: parseAmount(priceText, PRICE_LANGUAGE_TAG),
    }))
    .filter(price => price.amount !== null);
}

function isAmount(text) {
  return parseAmount(text, PRICE_LANGUAGE_TAG) !== null;
}

function isOnSameLine(itemBox, amountBox) {
  const { top, bottom } = createProjection(itemBox)(amountBox);
  return top < itemBox.height / 2 && bottom > -itemBox.height / 2;
}
