import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Header, Screen, Text } from '../../components/common';
import { useIsPremium } from '../../hooks/useIsPremium';
import { CatalogStatus } from './CatalogStatus';
import { LockedCard } from './LockedCard';
import { PackRow } from './PackRow';
import { StorageCard } from './StorageCard';
import { StorageShortageDialog } from './StorageShortageDialog';
import { usePackActions } from './usePackActions';
import { usePackEntries } from './usePackEntries';

export function PacksScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const scrollRef = useRef(null);
  const { catalogQuery, deviceEntries, availableEntries } = usePackEntries();
  const actions = usePackActions({
    deviceEntries,
    onDownloadStart: scrollToMovedRow,
  });
  const installedPacks = deviceEntries.flatMap(
    entry => entry.installedPack ?? [],
  );

  /** A new download's row moves to the first section, which may be off screen. */
  function scrollToMovedRow(entry) {
    if (entry.state === 'notInstalled') {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function renderSection(key, entries) {
    return (
      entries.length > 0 && (
        <Group title={t(`packs.sections.${key}`)}>
          {entries.map(entry => (
            <PackRow key={entry.langPair} entry={entry} actions={actions} />
          ))}
        </Group>
      )
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t('destinations.Packs')} dismissal="back" />}
    >
      {!isPremium && (
        <LockedCard
          hasPacks={installedPacks.length > 0}
          onUpgrade={actions.openPaywall}
        />
      )}
      <StorageCard installedPacks={installedPacks} />
      {renderSection('device', deviceEntries)}
      <CatalogStatus
        query={catalogQuery}
        hasRows={deviceEntries.length + availableEntries.length > 0}
      />
      {renderSection('available', availableEntries)}
      {availableEntries.some(entry => entry.additionalPack) && (
        <Text variant="caption" color="textSecondary">
          {t('packs.baseNote')}
        </Text>
      )}
      {actions.storageShortage && (
        <StorageShortageDialog
          {...actions.storageShortage}
          onClose={actions.dismissStorageShortage}
        />
      )}
    </Screen>
  );
}
