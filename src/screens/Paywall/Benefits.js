import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';

import { Group, Icon, IconBadge, ListRow } from '../../components/common';
import { DESTINATION_ICONS } from '../../constants/destinationIcons';

const BENEFIT_ICONS = {
  limits: InfinityIcon,
  conversation: DESTINATION_ICONS.Conversation,
  packs: DESTINATION_ICONS.Packs,
};

export function Benefits({ isUnlocked = false }) {
  const { t } = useTranslation();

  return (
    <Group>
      {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
        <ListRow
          key={key}
          title={t(`paywall.benefits.${key}.title`)}
          subtitle={t(`paywall.benefits.${key}.message`)}
          leading={<IconBadge icon={icon} />}
          trailing={isUnlocked && <Icon icon={Check} color="success" />}
        />
      ))}
    </Group>
  );
}
