import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useWeatherAlerts } from './useWeatherAlerts';

/** Says why the map has no alert banner: there is no alert, or the check failed. */
export function WeatherAlertStatus(): ReactNode {
  const { alerts, copy, status, ageText } = useWeatherAlerts();
  if (status === 'unavailable') {
    return <Notice tone="warning" message="Red flag warnings couldn’t be checked for this area." />;
  }
  if (!copy || alerts.length > 0) return null;
  return (
    <Text variant="secondary" color={status === 'stale' ? 'warning' : 'textMuted'}>
      No known red flag warning · checked {ageText}
    </Text>
  );
}
