import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, SearchField } from '../../components/common';
import { MODE_ICONS } from './modeIcons';

export const EMPTY_FILTER = { query: '', mode: null, isStarred: false };

/** The search field and the chips. Starred combines with a mode, and a second press deselects a chip. */
export function HistoryFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const updateFilter = changes => onChange({ ...filter, ...changes });

  return (
    <>
      <SearchField
        label={t('history.search')}
        value={filter.query}
        onChangeText={query => updateFilter({ query })}
      />
      <ChipRow label={t('history.filters')}>
        <Chip
          label={t('history.all')}
          isSelected={!filter.mode && !filter.isStarred}
          onPress={() => updateFilter({ mode: null, isStarred: false })}
        />
        <Chip
          role="checkbox"
          icon={Star}
          label={t('history.starred')}
          isSelected={filter.isStarred}
          onPress={() => updateFilter({ isStarred: !filter.isStarred })}
        />
        {Object.keys(MODE_ICONS).map(mode => (
          <Chip
            key={mode}
            label={t(`history.modes.${mode}`)}
            isSelected={mode === filter.mode}
            onPress={() =>
              updateFilter({ mode: mode === filter.mode ? null : mode })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
