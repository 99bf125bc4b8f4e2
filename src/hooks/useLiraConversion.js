import { useCallback } from 'react';
import { useStore } from 'zustand';

import { LIRA } from '../constants/currencies';
import { useServices } from '../context/ServicesContext';
import {
  convertCurrency,
  getCurrency,
  getHomeCurrencyCode,
} from '../services/tools/currency';
import { formatMoney } from '../services/tools/numberFormat';
import { useLanguageTag } from './useLanguageTag';
import { useToolChoice } from './useToolChoice';

/**
 * Returns a function from a lira amount (Big) to its formatted value in the user's own currency, such as `€7.36`.
 * The function returns null if no rate is cached for that currency, or if it is the lira.
 */
export function useLiraConversion() {
  const services = useServices();
  const languageTag = useLanguageTag();
  const rates = useStore(services.rates.store, state => state.snapshot?.rates);
  const [currencyPair] = useToolChoice('currencyPair');
  const to = getHomeCurrencyCode(
    currencyPair,
    services.device.getCurrencyCode(),
  );
  return useCallback(
    amount => {
      if (to === LIRA || !rates?.[to]) {
        return null;
      }
      return formatMoney(
        convertCurrency(amount, { from: LIRA, to, rates }),
        languageTag,
        getCurrency(to),
      );
    },
    [languageTag, rates, to],
  );
}
