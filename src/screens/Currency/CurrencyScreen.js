import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/AmountField';
import { Group, Header, Screen } from '../../components/common';
import {
  ConversionCards,
  useResultKeyboardOffset,
} from '../../components/ConversionCards';
import { SelectorButton } from '../../components/SelectorButton';
import { useAmountInput, usePercentInput } from '../../hooks/useAmountInput';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import { useToolChoice } from '../../hooks/useToolChoice';
import { validateNonNegative } from '../../services/tools/amountValidation';
import {
  convertCurrency,
  getCurrency,
  getCurrencyName,
} from '../../services/tools/currency';
import { formatNumber } from '../../services/tools/numberFormat';
import { CardFeeRow } from './CardFeeRow';
import { GlanceTable } from './GlanceTable';
import { RateRow } from './RateRow';
import { RatesUnavailable } from './RatesUnavailable';
import { useCurrencyPair } from './useCurrencyPair';
import { useRates } from './useRates';

const INITIAL_AMOUNT_TEXT = '100';

export function CurrencyScreen() {
  const { t } = useTranslation();
  const rates = useRates();
  const header = <Header title={t('destinations.Currency')} dismissal="back" />;
  return rates.snapshot ? (
    <CurrencyConverter header={header} rates={rates} />
  ) : (
    <Screen header={header} isScrollable={false}>
      <RatesUnavailable rates={rates} />
    </Screen>
  );
}

function CurrencyConverter({ header, rates }) {
  const { t, i18n } = useTranslation();
  const languageTag = useLanguageTag();
  const { pair, swapCurrencies } = useCurrencyPair();
  const amount = useAmountInput(validateNonNegative, INITIAL_AMOUNT_TEXT);
  const fee = usePercentInput('cardFeePercent');
  const [hasCardFee, setHasCardFee] = useToolChoice('hasCardFee');
  // The result is below the amount's field but above the fee's, where the same offset would scroll it away.
  const [isEditingFee, setIsEditingFee] = useState(false);
  const resultKeyboardOffset = useResultKeyboardOffset();

  const feePercent = hasCardFee && fee.value?.gt(0) ? fee.value : undefined;
  const conversion = { ...pair, rates: rates.snapshot.rates, feePercent };
  const missingCode = [pair.from, pair.to].find(
    code => !conversion.rates[code],
  );
  const canConvert = !missingCode && !(hasCardFee && fee.errorCode);
  const result =
    canConvert && amount.value
      ? formatNumber(
          convertCurrency(amount.value, conversion),
          languageTag,
          getCurrency(pair.to).decimalCount,
        )
      : null;

  return (
    <Screen
      header={header}
      keyboardOffset={isEditingFee ? undefined : resultKeyboardOffset}
    >
      <ConversionCards
        fromSelector={<CurrencySelector side="from" code={pair.from} />}
        toSelector={<CurrencySelector side="to" code={pair.to} />}
        input={amount}
        field={
          <AmountField
            input={amount}
            label={t('tools.currency.amount')}
            prompt={t('tools.amountPrompt')}
            selectTextOnFocus
            onFocus={() => setIsEditingFee(false)}
          />
        }
        result={result}
        resultName={getCurrencyName(pair.to, i18n.language)}
        note={
          feePercent &&
          t('tools.currency.includesFee', {
            percent: formatNumber(feePercent, languageTag),
          })
        }
        onSwap={swapCurrencies}
      />
      <Group>
        <RateRow
          conversion={conversion}
          missingCode={missingCode}
          rates={rates}
        />
        <CardFeeRow
          input={fee}
          isEnabled={hasCardFee}
          onToggle={setHasCardFee}
          onFocus={() => setIsEditingFee(true)}
        />
      </Group>
      {canConvert && <GlanceTable conversion={conversion} />}
    </Screen>
  );
}

function CurrencySelector({ side, code }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <SelectorButton
      side={side}
      symbol={getCurrency(code).symbol}
      title={code}
      subtitle={getCurrencyName(code, i18n.language)}
      onPress={() => navigation.navigate('CurrencyPicker', { side })}
    />
  );
}
