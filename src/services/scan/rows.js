import { foldText } from '../../utils/text';
import { createProjection } from './geometry';
import { isAmount } from './prices';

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

function isOnSameLine(itemBox, amountBox) {
  const { top, bottom } = createProjection(itemBox)(amountBox);
  return top < itemBox.height / 2 && bottom > -itemBox.height / 2;
}
