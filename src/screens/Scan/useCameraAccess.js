import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

/**
 * Finds the camera and asks for its permission.
 *
 * `status` is `loading`, `noCamera`, `cameraDenied`, `cameraFailed` or `ready`.
 */
export function useCameraAccess() {
  const { camera } = useServices();
  const {
    status: permission,
    requestPermission,
    openSettings,
  } = usePermission('camera');
  const [hasSessionFailed, setHasSessionFailed] = useState(false);
  const {
    data: device,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cameraDevice'],
    queryFn: camera.findDevice,
    // The device is a native object, which cannot be copied.
    structuralSharing: false,
    gcTime: 0,
  });
  const isPromptDue = Boolean(device) && permission === 'requestable';

  useEffect(() => {
    if (isPromptDue) {
      requestPermission();
    }
  }, [isPromptDue, requestPermission]);

  function getStatus() {
    if (device === null) {
      return 'noCamera';
    }
    if (isError || hasSessionFailed) {
      return 'cameraFailed';
    }
    if (permission === 'denied') {
      return 'cameraDenied';
    }
    return device && permission === 'granted' ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    device,
    openSettings,
    reportFailure: useCallback(() => setHasSessionFailed(true), []),
    restartCamera() {
      setHasSessionFailed(false);
      refetch();
    },
  };
}
