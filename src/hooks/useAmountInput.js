import Big from 'big.js';
import { useState } from 'react';

import {
  readAmountText,
  validatePercent,
} from '../services/tools/amountValidation';
import { formatNumber } from '../services/tools/numberFormat';
import { useLanguageTag } from './useLanguageTag';
import { useToolChoice } from './useToolChoice';

/** Returns the `{ text, setText, value, errorCode }` of an `AmountField`. `validate` maps a Big to an error code or null. */
export function useAmountInput(validate, initialText = '') {
  const languageTag = useLanguageTag();
  const [text, setText] = useState(initialText);
  return { text, setText, ...readAmountText(text, languageTag, validate) };
}

/** Like `useAmountInput`, for a percentage whose last valid value is saved as the tool choice `choiceName`. */
export function usePercentInput(choiceName) {
  const languageTag = useLanguageTag();
  const [savedPercent, savePercent] = useToolChoice(choiceName);
  const input = useAmountInput(
    validatePercent,
    formatNumber(new Big(savedPercent), languageTag),
  );

  function setText(text) {
    input.setText(text);
    const { value } = readAmountText(text, languageTag, validatePercent);
    if (value) {
      savePercent(value.toNumber());
    }
  }

  return { ...input, setText };
}
