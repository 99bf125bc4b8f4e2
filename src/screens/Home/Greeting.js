import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/common';
import { useIsForeground } from '../../hooks/useDeviceStatus';

/** Greets the user in the interface language, then in the other of English and Turkish. */
export function Greeting() {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const [period, setPeriod] = useState(getDayPeriod);
  useEffect(() => setPeriod(getDayPeriod()), [isForeground]);
  return (
    <Text variant="display">
      {t(`home.greetings.${period}.own`)}{' '}
      <Text variant="display" color="primary">
        {/* No-break spaces move the whole phrase to the next line. */}
        {t(`home.greetings.${period}.foreign`).replaceAll(' ', '\u00a0')}
      </Text>
    </Text>
  );
}

function getDayPeriod() {
  const hour = dayjs().hour();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}
