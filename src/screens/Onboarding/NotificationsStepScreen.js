import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { useServices } from '../../context/ServicesContext';
import { useIsShort } from '../../hooks/useIsShort';
import { usePermission } from '../../hooks/usePermission';
import {
  NotificationBell,
  NotificationPreview,
  NotificationStack,
} from './NotificationPreview';
import { MIN_HEIGHT_FOR_ILLUSTRATION, OnboardingStep } from './OnboardingStep';

export function NotificationsStepScreen() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { status, requestPermission } = usePermission('notifications');
  const isShort = useIsShort(MIN_HEIGHT_FOR_ILLUSTRATION);
  const isDenied = status === 'denied';

  function finishOnboarding({ notificationsOn }) {
    settings.setState({ notificationsOn, isOnboarded: true });
  }

  async function enableNotifications() {
    if ((await requestPermission()) === 'granted') {
      finishOnboarding({ notificationsOn: true });
    }
  }

  const skipNotifications = () => finishOnboarding({ notificationsOn: false });

  return (
    <OnboardingStep
      stepNumber={2}
      illustration={
        isShort ? <NotificationBell size={64} /> : <NotificationPreview />
      }
      title={t('notifications.onboarding.title')}
      titleAccent={t('notifications.onboarding.titleAccent')}
      message={t('notifications.onboarding.message')}
      actions={
        isDenied ? (
          <Button label={t('common.continue')} onPress={skipNotifications} />
        ) : (
          <View>
            <Button
              label={t('notifications.onboarding.enable')}
              onPress={enableNotifications}
            />
            <Button
              variant="text"
              label={t('notifications.skip')}
              onPress={skipNotifications}
            />
          </View>
        )
      }
    >
      {isShort && !isDenied && <NotificationStack />}
      {isDenied && <NotificationsDeniedBanner />}
    </OnboardingStep>
  );
}
