import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useRemainingQuota } from '../../hooks/useRemainingQuota';
import { useTranslationRequest } from '../../hooks/useTranslationRequest';

/** Takes one photo at a time from the camera or the gallery to its translation, and owns its temporary file. */
export function useScan() {
  const navigation = useNavigation();
  const { scanner } = useServices();
  const { source, target } = useLanguagePair();
  const isQuotaReached = useRemainingQuota()?.scans === 0;
  const { submitRequest, resetRequest, ...translation } = useTranslationRequest(
    scanner.scanImage,
  );
  const [photo, setPhoto] = useState(null);
  const [isAcquiring, setIsAcquiring] = useState(false);
  const [acquisitionError, setAcquisitionError] = useState(null);
  const acquisitionRef = useRef(null);

  useEffect(() => () => acquisitionRef.current?.abort(), []);

  useEffect(() => {
    if (photo) {
      return () => {
        scanner.deleteImage(photo.image);
      };
    }
  }, [scanner, photo]);

  function openPaywall() {
    navigation.navigate('Paywall', { reason: 'scans' });
  }

  function resetScan() {
    resetRequest();
    setPhoto(null);
    setAcquisitionError(null);
  }

  async function submitFile(mode, path, signal) {
    const image = await scanner.prepareImage(path);
    if (signal.aborted) {
      await scanner.deleteImage(image);
      return;
    }
    setAcquisitionError(null);
    setPhoto({ mode, image });
    submitRequest({ mode, image, source, target });
  }

  /** `acquireFile` resolves to the path of a temporary file, or to null, which leaves the screen as it is. */
  async function startScan(mode, acquireFile) {
    if (isQuotaReached) {
      openPaywall();
      return;
    }
    if (acquisitionRef.current) {
      return;
    }
    acquisitionRef.current = new AbortController();
    setIsAcquiring(true);
    try {
      const path = await acquireFile();
      if (path) {
        await submitFile(mode, path, acquisitionRef.current.signal);
      }
    } catch (error) {
      resetScan();
      setAcquisitionError(error);
    } finally {
      acquisitionRef.current = null;
      setIsAcquiring(false);
    }
  }

  return {
    ...translation,
    error: acquisitionError ?? translation.error,
    isAcquiring,
    isQuotaReached,
    openPaywall,
    resetScan,
    scanFromCamera: capturePhoto => startScan('camera', capturePhoto),
    scanFromGallery: () => startScan('photo', scanner.pickPhoto),
    retryScan: photo && (() => submitRequest({ ...photo, source, target })),
  };
}
