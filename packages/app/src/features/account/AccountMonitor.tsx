import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useRuntime } from '../../runtime/useRuntime';
import { useSetting } from '../../runtime/useSetting';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useEntitlement, useExpiryWarning } from '../subscription/useEntitlement';
import { VIEW_SUBSCRIPTION_ACTION } from './AccountNotice';
import { startSessionRefresh } from './sessionRefresh';

/** The `expiresAt` that the user has been warned about, so that the warning interrupts only once. */
const warnedExpirySetting = defineSetting('warnedExpiry', v.nullable(v.number()), null);

/** Keeps the session fresh, and warns of an expiring entitlement on whichever screen is open. */
export function AccountMonitor(): null {
  const runtime = useRuntime();
  const { showSnackbar } = useFeedback();
  const { expiresAt } = useEntitlement();
  const warning = useExpiryWarning();
  const [warnedExpiry, setWarnedExpiry] = useSetting(warnedExpirySetting);

  useEffect(() => startSessionRefresh(runtime), [runtime]);

  useEffect(() => {
    if (warning === null || warnedExpiry === expiresAt) return;
    setWarnedExpiry(expiresAt);
    showSnackbar({ message: warning, icon: Clock, action: VIEW_SUBSCRIPTION_ACTION });
  }, [warning, expiresAt, warnedExpiry, setWarnedExpiry, showSnackbar]);

  return null;
}
