import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useTranslationRequest } from '../../hooks/useTranslationRequest';
import { showErrorToast } from '../../utils/toast';

/** Holds the visible `scan`. It remains visible while its `reversal` is pending, and if that fails. */
export function useReversibleScan(initialScan) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const [scan, setScan] = useState(initialScan);
  const reversal = useTranslationRequest((request, options) =>
    scanner.reverseScan(request, {
      ...options,
      onSaveError: () => showErrorToast(t('translation.notSaved')),
    }),
  );

  async function reverseScan() {
    const reversedScan = await reversal.submitRequest(scan);
    if (reversedScan) {
      setScan(reversedScan);
    }
  }

  return { scan, reversal, reverseScan };
}
