import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LocationNotice } from '../location/LocationNotice';
import { FOREGROUND_ONLY_MESSAGES } from '../location/locationProblems';
import { useAreAlertsForegroundOnly } from '../location/useLocationProblem';
import { AlertLogList } from './AlertLogList';
import { AlertZoneList } from './AlertZoneList';

const VIEW_OPTIONS = [
  { value: 'zones', label: 'Zones' },
  { value: 'log', label: 'Log' },
] as const;

export function AlertsScreen(): ReactNode {
  const [view, setView] = useState<'zones' | 'log'>('zones');
  const isForegroundOnly = useAreAlertsForegroundOnly();
  return (
    <Screen title="Proximity alerts" isScrollable={false}>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <LocationNotice foregroundOnlyMessage={isForegroundOnly && FOREGROUND_ONLY_MESSAGES.alerts} />
      {view === 'zones' ? <AlertZoneList /> : <AlertLogList />}
    </Screen>
  );
}
