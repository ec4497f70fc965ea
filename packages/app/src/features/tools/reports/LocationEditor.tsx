import type { Position } from '@wildland/core/model/geometry';
import type { Report, ReportLocation } from '@wildland/core/reports/report';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { dequal as isEqual } from 'dequal/lite';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Column, Row } from '../../../ui/layout';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Notice } from '../../../ui/Notice';
import { CoordinateField } from '../../coordinates/CoordinateField';
import { LocationNotice } from '../../location/LocationNotice';
import { useOwnFix } from '../../location/useOwnFix';
import { useCurrentFix } from '../useCurrentFix';
import { LocationReadout } from './LocationReadout';
import { useLocationWarning } from './useLocationWarning';
import { useReportStore } from './useReportStore';

interface TypedPositionSheetProps {
  title: string;
  onSubmit: (position: Position) => void;
  onClose: () => void;
}

function TypedPositionSheet({ title, onSubmit, onClose }: TypedPositionSheetProps): ReactNode {
  const [position, setPosition] = useState<Position | null>(null);
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Use these coordinates"
          disabled={!position}
          onPress={() => position && onSubmit(position)}
        />
      }
    >
      <CoordinateField autoFocus onChange={setPosition} />
    </ModalSheet>
  );
}

interface LocationEditorProps {
  label: string;
  report: Report;
  /** Leaves out the buttons unless there is a warning. */
  isReadingAloud?: boolean;
}

/** The open report's location, with its warning and the buttons that replace it. */
export function LocationEditor({ label, report, isReadingAloud }: LocationEditorProps): ReactNode {
  const { location } = report;
  const { clock } = useRuntime();
  const store = useReportStore(report.kind);
  const { runSave, showSnackbar } = useFeedback();
  const currentFix = useCurrentFix();
  const latestFix = useOwnFix();
  const warning = useLocationWarning(location, currentFix);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isReadingAloud && location && warning === null && !isSheetOpen) {
    return <LocationReadout location={location} />;
  }

  function replaceLocation(newLocation: ReportLocation): void {
    runSave(() => store.setLocation(newLocation));
    if (!location || isEqual(location.position, newLocation.position)) return;
    showSnackbar({
      message: `${label} replaced`,
      action: { label: 'Undo', onPress: () => runSave(() => store.setLocation(location)) },
    });
  }

  return (
    <Column gap="md">
      {location && <LocationReadout location={location} />}
      {warning !== null && <Notice tone="warning" message={warning} />}
      <LocationNotice />
      <Row gap="sm" wrap>
        {latestFix && (
          <Button
            grow
            variant="secondary"
            icon={LocateFixed}
            label={
              currentFix
                ? 'Use GPS'
                : `Use fix from ${formatDuration(clock.getTimeMs() - latestFix.timeMs)} ago`
            }
            onPress={() => replaceLocation(latestFix)}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon={Keyboard}
          label="Type it"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <TypedPositionSheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={(position) => {
            replaceLocation({ position, accuracyM: null, timeMs: clock.getTimeMs() });
            setIsSheetOpen(false);
          }}
        />
      )}
    </Column>
  );
}
