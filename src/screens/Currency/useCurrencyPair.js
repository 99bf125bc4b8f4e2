import { useServices } from '../../context/ServicesContext';
import { useToolChoice } from '../../hooks/useToolChoice';
import { getDefaultCurrencyPair } from '../../services/tools/currency';
import { swapPair, updatePair } from '../../services/tools/toolChoices';

const MAX_RECENT_CODE_COUNT = 4;

export function useCurrencyPair() {
  const { device } = useServices();
  const [savedPair, savePair] = useToolChoice('currencyPair');
  const [recentCodes, saveRecentCodes] = useToolChoice('recentCurrencyCodes');
  const pair = savedPair ?? getDefaultCurrencyPair(device.getCurrencyCode());
  return {
    pair,
    recentCodes,
    swapCurrencies: () => savePair(swapPair(pair)),
    selectCurrency(side, code) {
      savePair(updatePair(pair, side, code));
      saveRecentCodes(
        [...new Set([code, pair[side], ...recentCodes])].slice(
          0,
          MAX_RECENT_CODE_COUNT,
        ),
      );
    },
  };
}
