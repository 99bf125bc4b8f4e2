import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsForeground } from './useDeviceStatus';

/**
 * Follows the permission `name`, also after a visit to the system settings.
 *
 * `status` is `granted`, `requestable`, `denied`, or null until it is known.
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [checkedStatus, setCheckedStatus] = useState(null);
  // Android reports a denial only in answer to a request. Its later checks say `requestable`.
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  useEffect(() => {
    if (isForeground) {
      permissions.checkPermission(name).then(setCheckedStatus);
    }
  }, [permissions, name, isForeground]);

  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(name);
    setCheckedStatus(result);
    setWasRequestDenied(result === 'denied');
    return result;
  }, [permissions, name]);

  return {
    status:
      checkedStatus === 'requestable' && wasRequestDenied
        ? 'denied'
        : checkedStatus,
    requestPermission,
    openSettings: permissions.openSettings,
  };
}
