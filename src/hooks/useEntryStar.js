import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../utils/toast';

/** Follows the star of a History `entry`. Starring an entry that is not in History saves it. */
export function useEntryStar(entry) {
  const { t } = useTranslation();
  const { history } = useServices();
  const { data: savedEntry } = useQuery({
    queryKey: ['history', 'entry', entry.id],
    queryFn: () => history.getEntry(entry.id),
    placeholderData: entry,
  });
  const isStarred = savedEntry?.starred ?? false;

  function toggleStar() {
    const write = savedEntry
      ? history.setStarred(entry.id, !isStarred)
      : history.addEntry({ ...entry, starred: true });
    write.catch(() => showErrorToast(t('common.changeNotSaved')));
  }

  return { isStarred, toggleStar };
}
