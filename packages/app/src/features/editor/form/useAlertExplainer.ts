import { useEffect, useEffectEvent, useRef } from 'react';
import { useBackgroundExplainer } from '../../location/useBackgroundExplainer';

/**
 * Returns a function to call when an alert is saved. The explanation opens once the form has closed,
 * because the form's own Back navigation would otherwise close the explanation instead.
 */
export function useAlertExplainer(): () => void {
  const explainBackgroundLocation = useEffectEvent(useBackgroundExplainer());
  const isRequestedRef = useRef(false);
  useEffect(
    () => () => {
      if (isRequestedRef.current) explainBackgroundLocation();
    },
    [],
  );
  return () => {
    isRequestedRef.current = true;
  };
}
