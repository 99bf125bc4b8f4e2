import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar, Text } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { spacing } from '../../theme/tokens';
import { BYTES_PER_MEGABYTE, useSizeFormat } from './useSizeFormat';

/** The caption of an entry that has no download. */
export function PackStatus({ entry, isPremium }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const { state, latestPack, installedPack, additionalPack, isComplete } =
    entry;
  if (!installedPack) {
    const size = formatSize(latestPack.sizeBytes);
    return (
      <Caption>
        {additionalPack
          ? t('packs.status.withBase', {
              size,
              baseSize: formatSize(additionalPack.sizeBytes),
            })
          : size}
      </Caption>
    );
  }
  if (!isComplete) {
    return <Caption color="warning">{t('packs.status.baseMissing')}</Caption>;
  }
  const status = isPremium ? state : 'locked';
  const byteCount =
    status === 'updateAvailable'
      ? latestPack.sizeBytes
      : installedPack.installedSizeBytes;
  return (
    <Caption>
      {t(`packs.status.${status}`, { size: formatSize(byteCount) })}
    </Caption>
  );
}

/** The only subscriber to a download's progress, so that an update renders nothing else. */
export function DownloadStatus({ entry }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const isOnline = useIsOnline();
  const { pack, failure } = entry.download;
  const receivedBytes = useStore(
    useServices().packs.progressStore,
    state => state[pack.sha256] ?? 0,
  );
  const progress = Math.min(receivedBytes / pack.sizeBytes, 1);
  const failureText =
    failure &&
    t(`packs.failures.${failure}`, { percent: Math.floor(progress * 100) });
  useAnnouncement(failureText);

  function getStatus() {
    if (progress === 1) {
      return 'installing';
    }
    if (!isOnline) {
      return 'offline';
    }
    return entry.isQueued ? 'queued' : 'progress';
  }

  if (failure) {
    return <Caption color="error">{failureText}</Caption>;
  }
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('packs.labels.progress', { language: entry.languageName })}
        progress={progress}
      />
      <Caption>
        {t(`packs.status.${getStatus()}`, {
          received: Math.floor(receivedBytes / BYTES_PER_MEGABYTE),
          size: formatSize(pack.sizeBytes),
        })}
      </Caption>
    </View>
  );
}

function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingVertical: spacing.xs },
});
