import { useTranslation } from 'react-i18next';

import { ValueTable } from '../../components/ValueTable';
import { useServices } from '../../context/ServicesContext';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import {
  convertCurrency,
  getCurrency,
  getHomeCurrencyCode,
  listReferenceAmounts,
} from '../../services/tools/currency';
import { formatMoney } from '../../services/tools/numberFormat';
import { swapPair } from '../../services/tools/toolChoices';

/** Round local prices, and their cost in the user's own currency. */
export function GlanceTable({ conversion }) {
  const { t } = useTranslation();
  const languageTag = useLanguageTag();
  const deviceCode = useServices().device.getCurrencyCode();
  const homeCode = [conversion.from, conversion.to].includes(deviceCode)
    ? deviceCode
    : getHomeCurrencyCode(conversion);
  const { from, to } =
    conversion.to === homeCode ? conversion : swapPair(conversion);
  const isSymbolShared = getCurrency(from).symbol === getCurrency(to).symbol;

  function formatPrice(amount, code, decimalCount) {
    const symbol = isSymbolShared ? code : getCurrency(code).symbol;
    return formatMoney(amount, languageTag, { symbol, decimalCount });
  }

  const rows = listReferenceAmounts(conversion.rates[from]).map(amount => ({
    label: formatPrice(amount, from, 0),
    value: formatPrice(
      convertCurrency(amount, { ...conversion, from, to }),
      to,
      getCurrency(to).decimalCount,
    ),
  }));
  return (
    <ValueTable
      title={t(
        conversion.feePercent ? 'tools.currency.glanceWithFee' : 'tools.glance',
      )}
      rows={rows}
    />
  );
}
