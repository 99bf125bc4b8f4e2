import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Group, ListRow } from '../../components/common';
import { LanguageBadge } from '../../components/LanguageBadge';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { GreetingBubbles } from './GreetingBubbles';
import { OnboardingStep } from './OnboardingStep';

export function LanguagesStepScreen({ navigation }) {
  const { t } = useTranslation();
  const { source, target, isValid } = useLanguagePair();
  return (
    <OnboardingStep
      stepNumber={1}
      illustration={<GreetingBubbles />}
      title={t('onboarding.title')}
      titleAccent={t('onboarding.titleAccent')}
      message={t('onboarding.message')}
      actions={
        <Button
          label={t('common.continue')}
          disabled={!isValid}
          onPress={() => navigation.navigate('NotificationsStep')}
        />
      }
    >
      <Group>
        <LanguageChoice side="source" code={source} tone="primary" />
        <LanguageChoice side="target" code={target} tone="success" />
      </Group>
      {!isValid && <Banner title={t('errors.identical_languages.title')} />}
    </OnboardingStep>
  );
}

function LanguageChoice({ side, code, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useLanguageName()(code);
  const description = t(`onboarding.${side}`);
  return (
    <ListRow
      hasChevron
      label={`${description}: ${name}`}
      title={name}
      subtitle={description}
      leading={<LanguageBadge code={code} tone={tone} />}
      onPress={() => navigation.navigate('LanguagePicker', { side })}
    />
  );
}
