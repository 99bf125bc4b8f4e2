import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../utils/toast';
import { useSizeFormat } from './useSizeFormat';

/** Each action takes an entry. `storageShortage` is `{ requiredBytes, freeBytes }` after a download was refused. */
export function usePackActions({ deviceEntries, onDownloadStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packs } = useServices();
  const requestConfirmation = useConfirmation();
  const formatSize = useSizeFormat();
  const [storageShortage, setStorageShortage] = useState(null);

  function openPaywall() {
    navigation.navigate('Paywall', { reason: 'packs' });
  }

  async function startDownload(entry) {
    try {
      await packs.startDownload(entry.latestPack);
      onDownloadStart(entry);
    } catch (error) {
      if (error.code === 'pack_locked') {
        openPaywall();
      } else if (error.code === 'insufficient_storage') {
        setStorageShortage(error.details);
      } else {
        showErrorToast(t('packs.startFailed'));
      }
    }
  }

  async function deletePack({ langPair, languageName, installedPack }) {
    const size = formatSize(installedPack.installedSizeBytes);
    const dependents = deviceEntries.filter(
      entry => entry.latestPack.requiredLangPair === langPair,
    );
    const languages = dependents.map(entry => entry.languageName).join(', ');
    const isConfirmed = await requestConfirmation({
      title: t('packs.deletion.title', { language: languageName }),
      message:
        dependents.length > 0
          ? t('packs.deletion.messageWithDependents', {
              count: dependents.length,
              languages,
              size,
            })
          : t('packs.deletion.message', { size }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await packs
        .deletePack(langPair)
        .catch(() => showErrorToast(t('packs.deletion.failed')));
    }
  }

  return {
    startDownload,
    cancelDownload: entry => packs.cancelDownload(entry.langPair),
    deletePack,
    openPaywall,
    storageShortage,
    dismissStorageShortage: () => setStorageShortage(null),
  };
}
