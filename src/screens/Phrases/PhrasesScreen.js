import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  GroupItem,
  Header,
  Screen,
  SearchField,
  useBottomPadding,
} from '../../components/common';
import { OfflineBadge } from '../../components/OfflineBadge';
import { getPhrasebookCategories } from '../../constants/languageData';
import { useLanguageName } from '../../hooks/useLanguageName';
import { DISHES_CATEGORY } from '../../services/phrasebook';
import { spacing } from '../../theme/tokens';
import { ExpandedPhraseRow, PhraseRow } from './PhraseRow';
import { STARRED_CATEGORY, usePhrases } from './usePhrases';

const LEADING_CATEGORIES = [
  STARRED_CATEGORY,
  'basics',
  'emergencies',
  'eating_out',
  DISHES_CATEGORY,
];

export function PhrasesScreen({ navigation }) {
  const { t } = useTranslation();

  const [category, setCategory] = useState('basics');
  const [query, setQuery] = useState('');
  const { items, languages, starredIds, toggleStar } = usePhrases({
    category,
    query,
  });
  const categories = new Set([
    ...LEADING_CATEGORIES,
    ...getPhrasebookCategories().map(({ id }) => id),
  ]);
  const isSearching = query.trim() !== '';

  function selectCategory(id) {
    setCategory(id);
    setQuery('');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('destinations.Phrases')} dismissal="back">
          <OfflineBadge />
        </Header>
      }
    >
      <SearchField
        label={t('phrases.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipRow label={t('phrases.category')}>
        {[...categories].map(id => (
          <Chip
            key={id}
            icon={id === STARRED_CATEGORY ? Star : undefined}
            label={t(`phrases.categories.${id}`)}
            isSelected={id === category && !isSearching}
            onPress={() => selectCategory(id)}
          />
        ))}
      </ChipRow>

      {items.length > 0 && (
        <PhraseList
          key={`${category}/${query}`}
          items={items}
          languages={languages}
          starredIds={starredIds}
          onToggleStar={toggleStar}
        />
      )}
      {items.length === 0 && isSearching && (
        <EmptyState
          icon={SearchX}
          title={t('phrases.noMatches.title')}
          message={t('phrases.noMatches.message')}
        >
          <Button
            label={t('phrases.noMatches.action')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Text',
                params: { text: query },
              })
            }
          />
        </EmptyState>
      )}
      {items.length === 0 && !isSearching && (
        <EmptyState
          icon={Star}
          title={t('phrases.noStars.title')}
          message={t('phrases.noStars.message')}
        />
      )}
    </Screen>
  );
}

function PhraseList({ items, languages, starredIds, onToggleStar }) {
  const [expandedId, setExpandedId] = useState(items[0].id);
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      data={items}
      ListHeaderComponent={
        languages.missingLanguage && <MissingLanguageBanner {...languages} />
      }
      ListHeaderComponentStyle={styles.listHeader}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item, index }) => (
        <GroupItem index={index} itemCount={items.length}>
          {item.id === expandedId ? (
            <ExpandedPhraseRow
              item={item}
              isStarred={starredIds.includes(item.id)}
              onToggleStar={() => onToggleStar(item.id)}
            />
          ) : (
            <PhraseRow item={item} onPress={() => setExpandedId(item.id)} />
          )}
        </GroupItem>
      )}
    />
  );
}

function MissingLanguageBanner({ missingLanguage, reader, listener }) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  return (
    <Banner
      tone="primary"
      icon={Info}
      title={t('phrases.missingLanguage', {
        language: getLanguageName(missingLanguage),
        reader: getLanguageName(reader),
        listener: getLanguageName(listener),
      })}
    />
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: spacing.md } });
