import type { Position } from '@wildland/core/model/geometry';
import type { ReportLocation } from '@wildland/core/reports/report';
import { formatDuration } from '@wildland/core/time/formatDuration';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/layout';
import { ModalSheet } from '../../../ui/ModalSheet';
import { Text } from '../../../ui/Text';
import { CoordinateField } from '../../coordinates/CoordinateField';
import { LabeledControl } from '../../editor/LabeledControl';
import { LocationNotice } from '../../location/LocationNotice';
import { useOwnFix } from '../../location/useOwnFix';
import { useCurrentFix } from '../useCurrentFix';
import { LocationReadout, LocationWarning } from './LocationReadout';
import type { ReportStore } from './ReportStore';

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

interface LocationFieldProps {
  label: string;
  location: ReportLocation | null;
  store: ReportStore;
}

export function LocationField({ label, location, store }: LocationFieldProps): ReactNode {
  const { clock } = useRuntime();
  const { runSave, showSnackbar } = useFeedback();
  const currentFix = useCurrentFix();
  const latestFix = useOwnFix();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function replaceLocation(newLocation: ReportLocation): void {
    runSave(() => store.setLocation(newLocation));
    if (!location) return;
    showSnackbar({
      message: `${label} replaced`,
      action: { label: 'Undo', onPress: () => runSave(() => store.setLocation(location)) },
    });
  }

  return (
    <LabeledControl label={label}>
      <Card>
        {location ? (
          <>
            <LocationReadout location={location} />
            <LocationWarning location={location} />
          </>
        ) : (
          <Text color="textMuted">
            Waiting for a GPS fix. Your position fills in when there is one.
          </Text>
        )}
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
      </Card>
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
    </LabeledControl>
  );
}
