import { pageSetupSchema, PAPER_IDS, PAPERS } from '@wildland/core/print/pageSetup';
import { formatScale } from '@wildland/core/print/printArea';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { defineSetting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { getMapName } from '../incidents/incidentText';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { AreaFrame } from '../offline/AreaFrame';
import { MapTitleSheet } from '../pdfMaps/MapTitleSheet';
import { ScaleSheet } from './ScaleSheet';
import { useOpenPreview } from './useOpenPreview';
import { usePrintFrame } from './usePrintFrame';

const pageSetupSetting = defineSetting('pageSetup', pageSetupSchema, {
  paperId: 'letter',
  orientation: 'portrait',
  hasScaleBar: true,
  hasGrid: true,
});

const PAPER_OPTIONS = PAPER_IDS.map((value) => ({ value, label: PAPERS[value].name }));
const ORIENTATION_OPTIONS = [
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
] as const;
const TOGGLES = [
  { key: 'hasGrid', label: 'Grid' },
  { key: 'hasScaleBar', label: 'Scale bar' },
] as const;

export function PrintSheet(): ReactNode {
  const map = useMap();
  const [setup, setSetup] = useSetting(pageSetupSetting);
  const [title, setTitle] = useState(getMapName(useMapContent().incident));
  const [openSheet, setOpenSheet] = useState<'title' | 'scale' | null>(null);
  const { center, scale, bounds, fixedScale, setFixedScale, frameFeatures } = usePrintFrame(setup);
  const openPreview = useOpenPreview();
  const isNarrow = useIsNarrowLayout();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <AreaFrame bounds={bounds} />
      <Sheet
        title={isNarrow ? 'Print' : `Print ${title}`}
        subtitle={joinDetails(formatScale(scale), isNarrow ? null : 'Move the map to frame it')}
        maxHeightFraction={0.58}
        onClose={map.closePanel}
        footer={
          <Row gap="sm">
            <IconButton
              label="Edit title"
              icon={Pencil}
              variant="square"
              onPress={() => setOpenSheet('title')}
            />
            {frameFeatures &&
              (isNarrow ? (
                <IconButton
                  label="Fit features"
                  icon={Scan}
                  variant="square"
                  onPress={frameFeatures}
                />
              ) : (
                <Button label="Fit features" variant="secondary" grow onPress={frameFeatures} />
              ))}
            <Button
              label="Preview"
              grow
              onPress={() => openPreview({ ...setup, title, center, scale })}
            />
          </Row>
        }
      >
        <Column gap="sm">
          <SegmentedControl
            label="Paper"
            options={PAPER_OPTIONS}
            value={setup.paperId}
            onChange={(paperId) => setSetup({ ...setup, paperId })}
          />
          <SegmentedControl
            label="Orientation"
            options={ORIENTATION_OPTIONS}
            value={setup.orientation}
            onChange={(orientation) => setSetup({ ...setup, orientation })}
          />
          <Row gap="sm" wrap>
            <Chip
              label={fixedScale ? formatScale(fixedScale) : 'Scale: fit'}
              icon={ChevronDown}
              onPress={() => setOpenSheet('scale')}
            />
            {TOGGLES.map(({ key, label }) => (
              <Chip
                key={key}
                label={label}
                icon={setup[key] ? Check : Plus}
                isSelected={setup[key]}
                onPress={() => setSetup({ ...setup, [key]: !setup[key] })}
              />
            ))}
          </Row>
        </Column>
      </Sheet>
      {openSheet === 'scale' && (
        <ScaleSheet fixedScale={fixedScale} onChange={setFixedScale} onClose={closeSheet} />
      )}
      {openSheet === 'title' && (
        <MapTitleSheet
          title="Map title"
          label="Title"
          initialText={title}
          onSave={setTitle}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
