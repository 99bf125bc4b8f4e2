import { useMutation, useQuery } from '@tanstack/react-query';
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
  const { mutate } = useMutation({
    mutationFn: () => history.toggleStar(entry),
    // Mutations of one scope run in sequence, so each press sees the result of the previous one.
    scope: { id: entry.id },
    onError: () => showErrorToast(t('common.changeNotSaved')),
  });
  return {
    isStarred: savedEntry?.starred ?? false,
    toggleStar: () => mutate(),
  };
}
