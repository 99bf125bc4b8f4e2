import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Group,
  Header,
  IconBadge,
  ListRow,
  Screen,
  Switch,
} from '../../components/common';
import { useAmountInput, usePercentInput } from '../../hooks/useAmountInput';
import { useToolChoice } from '../../hooks/useToolChoice';
import {
  calculateTip,
  TIP_PRESETS,
  validateBill,
} from '../../services/tools/tip';
import { BillCard } from './BillCard';
import { PeopleStepper } from './PeopleStepper';
import { PercentCard } from './PercentCard';
import { TipResultCard } from './TipResultCard';

export function TipScreen() {
  const { t } = useTranslation();
  const bill = useAmountInput(validateBill);
  const percent = usePercentInput('tipPercent');
  const [peopleCount, setPeopleCount] = useToolChoice('peopleCount');
  const [roundsUp, setRoundsUp] = useToolChoice('roundsUp');
  const [preset, setPreset] = useState(
    () => TIP_PRESETS.find(value => percent.value?.eq(value)) ?? null,
  );
  const result =
    bill.value &&
    percent.value &&
    calculateTip({
      bill: bill.value,
      percent: percent.value,
      peopleCount,
      roundsUp,
    });

  function selectPreset(nextPreset) {
    setPreset(nextPreset);
    percent.setText(String(nextPreset));
  }

  function selectCustomPercent() {
    if (preset !== null) {
      setPreset(null);
      percent.setText('');
    }
  }

  return (
    <Screen header={<Header title={t('destinations.Tip')} dismissal="back" />}>
      <TipResultCard result={result} />
      <BillCard bill={bill} customPercent={preset === null ? percent : null} />
      <PercentCard
        selectedPreset={preset}
        onSelectPreset={selectPreset}
        onSelectCustom={selectCustomPercent}
      />
      <Group>
        <ListRow
          title={t('tools.tip.people')}
          trailing={
            <PeopleStepper count={peopleCount} onChange={setPeopleCount} />
          }
        />
        <ListRow
          title={t('tools.tip.roundUp')}
          subtitle={t('tools.tip.roundUpHint')}
          trailing={
            <Switch
              label={t('tools.tip.roundUp')}
              value={roundsUp}
              onValueChange={setRoundsUp}
            />
          }
        />
      </Group>
      <Group>
        <ListRow
          leading={<IconBadge icon={Lightbulb} />}
          title={t('tools.tip.advice.title')}
          subtitle={t('tools.tip.advice.message')}
        />
      </Group>
    </Screen>
  );
}
