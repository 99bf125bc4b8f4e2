import { useQuery } from '@tanstack/react-query';

import { fetchLanguages } from '../../api/translation';
import { useServices } from '../../context/ServicesContext';
import { useOfflineLanguages } from '../../hooks/useOfflineLanguages';

/** Returns a function from a language to the `status` of its row on the given `side` of the pair. */
export function useLanguageStatus({ side, requiresSpeech }) {
  const { apiClient } = useServices();
  const offlineLanguages = useOfflineLanguages();
  const { data } = useQuery({
    queryKey: ['languages'],
    queryFn: () => fetchLanguages(apiClient),
  });
  const serverLanguages = side === 'source' ? data?.sources : data?.targets;

  return language => {
    if (requiresSpeech && !language.supportsSpeech) {
      return 'noSpeech';
    }
    if (offlineLanguages.includes(language.code)) {
      return 'offline';
    }
    return serverLanguages && !serverLanguages.includes(language.code)
      ? 'unavailable'
      : null;
  };
}
