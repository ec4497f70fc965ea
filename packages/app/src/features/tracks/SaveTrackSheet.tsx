import { canEditFeature } from '@wildland/core/access/roles';
import { buildTrackLine, buildTrackPolygon, isTrackLoop } from '@wildland/core/location/track';
import { buildFeatureFields } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { generateFeatureName } from '@wildland/core/model/featureNames';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { FeatureSheet } from '../editor/FeatureSheet';
import { useIncident } from '../incidents/useIncidents';
import { useLocationController } from '../location/useLocationController';
import { useFeatures } from '../map/useFeatures';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { SymbolPicker } from '../symbols/SymbolPicker';
import { TrackPreview } from './TrackPreview';
import { useTrackPaths } from './useTrack';

const KIND_OPTIONS = [
  { value: 'line', label: 'Line' },
  { value: 'polygon', label: 'Close into polygon' },
] as const;

/** The type last chosen for each shape, because a crew records the same type all shift. */
const trackSymbolCodesSetting = defineSetting(
  'trackSymbolCodes',
  v.object({ line: v.nullable(v.string()), polygon: v.nullable(v.string()) }),
  { line: null, polygon: null },
);

export function SaveTrackSheet({ incidentId }: { incidentId: string | null }): ReactNode {
  const map = useMap();
  const { recorder } = useLocationController();
  const { runSave, confirmAction, showSnackbar } = useFeedback();
  const [selectedKind, setSelectedKind] = useState<'line' | 'polygon'>();
  const [symbolCodes, setSymbolCodes] = useSetting(trackSymbolCodesSetting);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A track from a map that the user cannot edit, or no longer has, goes to the personal map.
  const sourceIncident = useIncident(incidentId) ?? null;
  const incident = canEditFeature(sourceIncident) ? sourceIncident : null;
  const mapName = incident?.name ?? 'My map';
  const destinationId = incident?.id ?? null;
  const existingFeatures = useFeatures(destinationId) ?? [];
  const openIncidentId = useMapContent().incidentId;

  const paths = useTrackPaths();
  const line = useMemo(() => buildTrackLine(paths), [paths]);
  const polygon = useMemo(() => buildTrackPolygon(paths), [paths]);
  const isLoop = useMemo(() => isTrackLoop(paths), [paths]);
  const kind = selectedKind ?? (isLoop ? 'polygon' : 'line');
  const symbolCode = symbolCodes[kind];
  const geometry = kind === 'line' ? line : polygon;
  const feature = geometry && { geometry, symbolCode };

  function selectSymbol(code: string | null): void {
    setSymbolCodes({ ...symbolCodes, [kind]: code });
    setIsPickerOpen(false);
  }

  async function saveTrack(): Promise<void> {
    if (!feature) return;
    // Closing first keeps a second press from saving a duplicate. A failed save keeps the recording.
    map.closePanel();
    const name = generateFeatureName(feature, existingFeatures);
    const { id } = await recorder.saveTrack(destinationId, { ...feature, name });
    if (destinationId === openIncidentId) map.openPanel(<FeatureSheet featureId={id} />);
    else showSnackbar({ icon: Check, message: `${name} saved to ${mapName}` });
  }

  function resumeRecording(): void {
    map.closePanel();
    runSave(() => recorder.resumeRecording());
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this track?',
      message: 'It hasn’t been saved, and this can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    map.closePanel();
    runSave(() => recorder.discardRecording());
  }

  return (
    <Sheet
      title="Save track"
      subtitle={`To ${mapName}`}
      onClose={map.closePanel}
      footer={
        <Row gap="sm">
          <IconButton
            label="Discard track"
            icon={Trash2}
            variant="square"
            color="danger"
            onPress={() => void confirmDiscard()}
          />
          {feature ? (
            <Button label="Save" icon={Check} grow onPress={() => runSave(saveTrack)} />
          ) : (
            <Button label="Keep recording" icon={Play} grow onPress={resumeRecording} />
          )}
        </Row>
      }
    >
      {polygon && (
        <SegmentedControl
          label="Shape"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      {line ? (
        <TrackPreview line={line} polygon={kind === 'polygon' ? polygon : null} />
      ) : (
        <Notice message="You haven’t moved far enough, with good GPS, to make a line." />
      )}
      {feature && (
        <ListGroup>
          <ListRow
            leading={<FeatureIcon feature={buildFeatureFields(feature, 0)} />}
            title={getFeatureCategory(feature).name}
            subtitle="Change type"
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
      )}
      {isPickerOpen && (
        <SymbolPicker
          kind={kind}
          selectedCode={symbolCode}
          onSelect={({ code }) => selectSymbol(code)}
          onClear={() => selectSymbol(null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
