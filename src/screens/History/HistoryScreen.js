import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import {
  Button,
  EmptyState,
  Header,
  Screen,
  Spinner,
} from '../../components/common';
import { DESTINATION_ICONS } from '../../constants/destinationIcons';
import { useHistoryDeletion } from '../../hooks/useHistoryDeletion';
import { spacing } from '../../theme/tokens';
import { ExportButton } from './ExportButton';
import { EMPTY_FILTER, HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { LoadFailure } from './LoadFailure';
import { useHistoryItems } from './useHistoryItems';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { clearHistory } = useHistoryDeletion();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useHistoryItems(filter);
  const status = getListStatus(query);
  const hasControls = status === 'items' || status === 'noMatches';

  async function clearHistoryAndFilter() {
    if (await clearHistory()) {
      setFilter(EMPTY_FILTER);
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('destinations.History')}>
          {hasControls && (
            <View style={styles.actions}>
              <ExportButton filter={filter} disabled={status === 'noMatches'} />
              <Button
                variant="text"
                isCompact
                label={t('history.clearAll')}
                onPress={clearHistoryAndFilter}
              />
            </View>
          )}
        </Header>
      }
    >
      {hasControls && <HistoryFilters filter={filter} onChange={setFilter} />}
      {status === 'pending' && <Spinner size="large" style={styles.spinner} />}
      {status === 'error' && <LoadFailure query={query} />}
      {status === 'items' && (
        // The key resets the scroll offset for each filter.
        <HistoryList key={JSON.stringify(query.data.filter)} query={query} />
      )}
      {status === 'noMatches' && (
        <NoMatches
          filter={query.data.filter}
          onReset={() => setFilter(EMPTY_FILTER)}
        />
      )}
      {status === 'empty' && (
        <EmptyState
          icon={DESTINATION_ICONS.History}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button
            label={t('history.translateSomething')}
            onPress={() => navigation.navigate('Text', { shouldFocus: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function getListStatus({ status, data }) {
  if (status !== 'success') {
    return status;
  }
  if (data.items.length > 0) {
    return 'items';
  }
  return shallow(data.filter, EMPTY_FILTER) ? 'empty' : 'noMatches';
}

function NoMatches({ filter, onReset }) {
  const { t } = useTranslation();
  const isStarredOnly = shallow(filter, { ...EMPTY_FILTER, isStarred: true });
  const key = isStarredOnly ? 'history.noStars' : 'history.noMatches';

  return (
    <EmptyState
      icon={isStarredOnly ? Star : SearchX}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    >
      <Button
        variant="secondary"
        label={t('history.showAll')}
        onPress={onReset}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  spinner: { flex: 1 },
});
