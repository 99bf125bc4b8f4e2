import { useTranslation } from 'react-i18next';

// Decimal units, as in the storage settings of Android and iOS.
export const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;

/** Returns `formatSize(byteCount)`, which rounds up, so that a required size is never understated. */
export function useSizeFormat() {
  const { t } = useTranslation();
  return byteCount => {
    const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
    return megabytes < MEGABYTES_PER_GIGABYTE
      ? t('packs.megabytes', { size: megabytes })
      : t('packs.gigabytes', {
          size: Math.ceil((megabytes * 10) / MEGABYTES_PER_GIGABYTE) / 10,
        });
  };
}
