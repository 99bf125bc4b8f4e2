import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ValueTable } from '../../components/ValueTable';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import {
  formatConversion,
  listReferenceValues,
  listUnits,
} from '../../services/tools/units';

/** Lists `value` in the category's other units or, without a `value`, round values in the units of `conversion`. */
export function UnitTable({ value, conversion }) {
  const { t } = useTranslation();
  const languageTag = useLanguageTag();
  const { category, from, to } = conversion;
  const getAbbreviation = unit =>
    t([`tools.units.abbreviations.${unit}`, `tools.units.symbols.${unit}`]);
  if (!value) {
    const rows = listReferenceValues(from).map(referenceValue => ({
      label: `${referenceValue} ${getAbbreviation(from)}`,
      value: `${formatConversion(new Big(referenceValue), conversion, languageTag)} ${getAbbreviation(to)}`,
    }));
    return <ValueTable title={t('tools.glance')} rows={rows} />;
  }
  const rows = listUnits(category)
    .filter(unit => unit !== from && unit !== to)
    .map(unit => ({
      label: t(`tools.units.names.${unit}`),
      value: formatConversion(value, { ...conversion, to: unit }, languageTag),
    }));
  return <ValueTable title={t('tools.units.alsoEquals')} rows={rows} />;
}
