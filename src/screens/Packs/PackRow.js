import CircleX from 'lucide-react-native/icons/circle-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ListRow } from '../../components/common';
import { LanguageBadge } from '../../components/LanguageBadge';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsPremium } from '../../hooks/useIsPremium';
import { spacing } from '../../theme/tokens';
import { DownloadStatus, PackStatus } from './PackStatus';

export function PackRow({ entry, actions }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isPremium = useIsPremium();
  const restartAction = getRestartAction(entry);
  const restartButton = restartAction && (
    <Button
      variant="tinted"
      isCompact
      label={t(`packs.actions.${restartAction}`)}
      aria-label={t(`packs.labels.${restartAction}`, {
        language: entry.languageName,
      })}
      onPress={() => actions.startDownload(entry)}
      style={isNarrow && styles.stackedButton}
    />
  );
  return (
    <ListRow
      title={t('packs.name', { language: entry.languageName })}
      leading={
        <LanguageBadge
          code={entry.language}
          tone={entry.isComplete && isPremium ? 'success' : 'primary'}
        />
      }
      trailing={
        <View style={styles.trailing}>
          {!isNarrow && restartButton}
          <PackIconButton
            entry={entry}
            actions={actions}
            isPremium={isPremium}
          />
        </View>
      }
    >
      {entry.download ? (
        <DownloadStatus entry={entry} />
      ) : (
        <PackStatus entry={entry} isPremium={isPremium} />
      )}
      {isNarrow && restartButton}
    </ListRow>
  );
}

function getRestartAction({ state, download }) {
  if (state === 'failed') {
    return download.failure === 'interrupted' ? 'resume' : 'retry';
  }
  return state === 'updateAvailable' ? 'update' : null;
}

function PackIconButton({ entry, actions, isPremium }) {
  const { t } = useTranslation();
  const getLabel = action =>
    t(`packs.labels.${action}`, { language: entry.languageName });
  if (entry.download) {
    return (
      <IconButton
        icon={CircleX}
        label={getLabel('cancel')}
        onPress={() => actions.cancelDownload(entry)}
      />
    );
  }
  if (entry.installedPack) {
    return (
      <IconButton
        icon={Trash2}
        label={getLabel('delete')}
        onPress={() => actions.deletePack(entry)}
      />
    );
  }
  return (
    <IconButton
      icon={isPremium ? CloudDownload : Lock}
      color={isPremium ? 'primary' : 'textSecondary'}
      label={getLabel('download')}
      onPress={() => actions.startDownload(entry)}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, and not its touch target, with the row's padding.
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  stackedButton: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
