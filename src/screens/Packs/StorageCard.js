import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { CardHeading } from './CardHeading';
import { useSizeFormat } from './useSizeFormat';

export function StorageCard({ installedPacks }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const { data: space } = useQuery(useServices().packs.storageQuery);
  const usedBytes = installedPacks.reduce(
    (sum, pack) => sum + pack.installedSizeBytes,
    0,
  );
  return (
    <Card>
      <CardHeading
        icon={HardDrive}
        title={
          space
            ? t('packs.storage.free', { size: formatSize(space.freeBytes) })
            : t('packs.storage.label')
        }
        message={
          installedPacks.length > 0
            ? t('packs.storage.used', {
                count: installedPacks.length,
                size: formatSize(usedBytes),
              })
            : t('packs.storage.unused')
        }
      />
      <ProgressBar
        label={t('packs.storage.label')}
        progress={space ? 1 - space.freeBytes / space.totalBytes : 0}
      />
    </Card>
  );
}
