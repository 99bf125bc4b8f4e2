import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../components/common';
import { useSizeFormat } from './useSizeFormat';

export function StorageShortageDialog({ requiredBytes, freeBytes, onClose }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const sizes = {
    requiredSize: formatSize(requiredBytes),
    missingSize: formatSize(requiredBytes - freeBytes),
  };
  return (
    <Dialog
      title={t('packs.insufficientStorage.title')}
      message={t('packs.insufficientStorage.message', sizes)}
      onClose={onClose}
    >
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
