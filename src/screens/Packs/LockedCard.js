import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '../../components/common';
import { CardHeading } from './CardHeading';

export function LockedCard({ hasPacks, onUpgrade }) {
  const { t } = useTranslation();
  return (
    <Card isTinted>
      <CardHeading
        icon={Lock}
        tone="filled"
        title={t(
          hasPacks ? 'packs.locked.titleWithPacks' : 'packs.locked.title',
        )}
        message={t(
          hasPacks ? 'packs.locked.messageWithPacks' : 'packs.locked.message',
        )}
      />
      <Button icon={Sparkles} label={t('common.upgrade')} onPress={onUpgrade} />
    </Card>
  );
}
