import Diff from 'lucide-react-native/icons/diff';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '../../components/AmountField';
import { Header, IconButton, Screen } from '../../components/common';
import {
  ConversionCards,
  useResultKeyboardOffset,
} from '../../components/ConversionCards';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import { useToolChoice } from '../../hooks/useToolChoice';
import { removeSign, toggleSign } from '../../services/tools/amounts';
import { swapPair, updatePair } from '../../services/tools/toolChoices';
import {
  formatConversion,
  validateMeasurement,
} from '../../services/tools/units';
import { CategoryGrid } from './CategoryGrid';
import { UnitSelector } from './UnitSelector';
import { UnitTable } from './UnitTable';

export function UnitsScreen() {
  const { t } = useTranslation();
  const languageTag = useLanguageTag();
  const keyboardOffset = useResultKeyboardOffset();
  const [category, setCategory] = useToolChoice('unitCategory');
  const [pair, setPair] = useToolChoice(`${category}Units`);
  const input = useAmountInput(value =>
    validateMeasurement(value, category, pair.from),
  );
  const conversion = { category, ...pair };

  function selectCategory(nextCategory) {
    setCategory(nextCategory);
    // Only a temperature has the key that removes a minus sign.
    if (nextCategory !== 'temperature') {
      input.setText(removeSign(input.text));
    }
  }

  function renderSelector(side) {
    return (
      <UnitSelector
        side={side}
        category={category}
        unit={pair[side]}
        onSelect={unit => setPair(updatePair(pair, side, unit))}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('destinations.Units')} dismissal="back" />}
      keyboardOffset={keyboardOffset}
    >
      <CategoryGrid selectedCategory={category} onSelect={selectCategory} />
      <ConversionCards
        fromSelector={
          <View style={styles.row}>
            <View style={styles.fill}>{renderSelector('from')}</View>
            {category === 'temperature' && (
              <IconButton
                icon={Diff}
                variant="outlined"
                label={t('tools.units.toggleSign')}
                onPress={() => input.setText(toggleSign(input.text))}
              />
            )}
          </View>
        }
        toSelector={renderSelector('to')}
        input={input}
        field={
          <AmountField
            input={input}
            label={t('tools.units.value')}
            prompt={t('tools.units.prompt')}
          />
        }
        result={
          input.value && formatConversion(input.value, conversion, languageTag)
        }
        resultName={t(`tools.units.names.${pair.to}`)}
        onSwap={() => setPair(swapPair(pair))}
      />
      <UnitTable value={input.value} conversion={conversion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
