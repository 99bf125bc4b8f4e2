import dayjs from 'dayjs';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { subscribeToForeground } from '../services/deviceStatus';
import { getLocalDate } from '../services/quota';

/** Returns today as `YYYY-MM-DD`, and updates at local midnight or when the app resumes after it. */
export function useLocalDate() {
  const { deviceStatus } = useServices();
  const subscribeToDate = useCallback(
    onDateChange => {
      let timer;
      function checkDate() {
        onDateChange();
        clearTimeout(timer);
        timer = setTimeout(
          checkDate,
          dayjs().add(1, 'day').startOf('day').diff(dayjs()),
        );
      }
      checkDate();
      const unsubscribe = subscribeToForeground(deviceStatus, checkDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [deviceStatus],
  );
  return useSyncExternalStore(subscribeToDate, getLocalDate);
}
