import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCapabilities } from '../../../runtime/useSession';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { SharedMapsLink } from '../../attachments/sharedMaps/SharedMapsLink';
import { useMap } from '../../map/useMap';
import { useMapContent } from '../../map/useMapContent';
import { DownloadSheet } from '../../offline/DownloadSheet';
import { OfflineMapsRow } from '../../offline/OfflineMapsRow';
import { ReadinessRow } from '../../offline/ReadinessRow';
import { useOfflineReadiness } from '../../offline/useOfflineReadiness';
import { PdfMapSection } from '../../pdfMaps/PdfMapSection';
import { BaseMapSection } from './BaseMapSection';
import { OverlaySection } from './OverlaySection';

export function LayersSheet(): ReactNode {
  const map = useMap();
  const { incident, incidentId } = useMapContent();
  const { canUseOverlays } = useCapabilities();
  const readiness = useOfflineReadiness(incidentId);

  return (
    <Sheet
      title="Layers"
      maxHeightFraction={0.85}
      onClose={map.closePanel}
      footer={
        <Button
          label="Download this area"
          icon={Download}
          variant="secondary"
          onPress={() => map.openPanel(<DownloadSheet />)}
        />
      }
    >
      {readiness.status !== 'no_features' && (
        <ListGroup>
          <ReadinessRow incident={incident} readiness={readiness} />
        </ListGroup>
      )}
      <BaseMapSection />
      <OverlaySection />
      {!canUseOverlays && (
        <Notice
          icon={Lock}
          message="A subscription unlocks overlays and more base maps."
          action={{ label: 'See plans', onPress: () => router.push('/subscription') }}
        />
      )}
      <PdfMapSection />
      <SharedMapsLink />
      <Section title="Without signal">
        <ListGroup>
          <OfflineMapsRow />
        </ListGroup>
      </Section>
    </Sheet>
  );
}
