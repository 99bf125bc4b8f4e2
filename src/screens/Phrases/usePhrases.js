import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import {
  listPhrasebookItems,
  searchPhrasebookItems,
  selectPhrasebookLanguages,
} from '../../services/phrasebook';

export const STARRED_CATEGORY = 'starred';

/** Returns the items of `category`, or the matches from all categories if `query` is not blank. */
export function usePhrases({ category, query }) {
  const { starredPhrases } = useServices();
  const { source, target } = useLanguagePair();
  const languages = selectPhrasebookLanguages(source, target);
  const { reader, listener } = languages;
  const allItems = useMemo(
    () => listPhrasebookItems({ reader, listener }),
    [reader, listener],
  );
  const starredIds = useStore(starredPhrases, state => state.ids);

  function isInCategory(item) {
    return category === STARRED_CATEGORY
      ? starredIds.includes(item.id)
      : item.category === category;
  }

  function toggleStar(id) {
    const ids = starredIds.includes(id)
      ? starredIds.filter(starredId => starredId !== id)
      : [...starredIds, id];
    starredPhrases.setState({ ids });
  }

  const items = query.trim()
    ? searchPhrasebookItems(allItems, query)
    : allItems.filter(isInCategory);
  return { items, languages, starredIds, toggleStar };
}
