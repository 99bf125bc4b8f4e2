import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, Header, Screen, SearchField } from './common';

/**
 * A searchable list of options. `listSections()` returns a list of `{ key, data }`, and `searchItems(query)`
 * the matches. The strings `search`, `sections` and `noMatches` are under `keyPrefix`.
 */
export function PickerScreen({
  title,
  keyPrefix,
  listSections,
  searchItems,
  keyExtractor,
  renderRow,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Computed once, so that a selection does not reorder the rows while the screen closes.
  const [sections] = useState(() =>
    listSections().map(section => ({
      ...section,
      title: t(`${keyPrefix}.sections.${section.key}`),
    })),
  );
  const matches = query.trim() ? searchItems(query) : null;
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} dismissal="close" />}
    >
      <SearchField
        label={t(`${keyPrefix}.search`)}
        value={query}
        onChangeText={setQuery}
      />
      {matches?.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t(`${keyPrefix}.noMatches.title`)}
          message={t(`${keyPrefix}.noMatches.message`)}
        />
      ) : (
        <GroupedList
          // The key resets the scroll offset, so that the best match is visible.
          key={query}
          sections={matches ? [{ key: 'matches', data: matches }] : sections}
          keyExtractor={keyExtractor}
          renderRow={renderRow}
        />
      )}
    </Screen>
  );
}
