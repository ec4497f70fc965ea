import { canEditFeature } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import type { ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { describePdf } from '../../pdfMaps/describePdf';
import { usePdfMaps } from '../../pdfMaps/usePdfMaps';
import { useAttachmentRepository } from '../useAttachments';
import { SharedMapCard } from './SharedMapCard';
import { isSameFile, useSharedMaps, useSharePdf } from './useSharedMaps';

function UnsharedPdfRow({ incidentId, pdf }: { incidentId: string; pdf: ImportedPdf }): ReactNode {
  const { sharePdf, isPending } = useSharePdf(incidentId, pdf);
  return (
    <ListRow
      title={pdf.name}
      subtitle={describePdf(pdf)}
      trailing={<Chip label="Share" disabled={isPending} onPress={sharePdf} />}
    />
  );
}

export function SharedMapsScreen({ incident }: { incident: Incident }): ReactNode {
  const repository = useAttachmentRepository();
  const { showSaveError } = useFeedback();
  const sharedMaps = useSharedMaps(incident.id);
  const pdfs = usePdfMaps();
  const canEdit = canEditFeature(incident);

  // A map that has been listed here needs no banner.
  const offer = sharedMaps?.find(({ status }) => status === 'offered');
  useEffect(() => {
    if (offer) repository.setStatus(offer, 'synced').catch(showSaveError);
  }, [repository, offer, showSaveError]);
  if (!sharedMaps || !pdfs) return null;

  const unsharedPdfs = pdfs.filter(
    (pdf) => !sharedMaps.some((sharedMap) => isSameFile(pdf, sharedMap)),
  );
  return (
    <Screen title="Shared PDF maps" subtitle={incident.name}>
      {sharedMaps.length === 0 && (
        <EmptyState
          isCompact={canEdit}
          icon={MapIcon}
          title="No maps shared yet"
          message="When one person shares the briefing map, the whole crew is offered it."
        />
      )}
      {sharedMaps.map((sharedMap) => (
        <SharedMapCard
          key={sharedMap.id}
          sharedMap={sharedMap}
          localPdf={pdfs.find((pdf) => isSameFile(pdf, sharedMap))}
          canDelete={canEdit}
        />
      ))}
      {canEdit && (
        <Section title="Share from this device">
          <ListGroup>
            {unsharedPdfs.map((pdf) => (
              <UnsharedPdfRow key={pdf.id} incidentId={incident.id} pdf={pdf} />
            ))}
            <ListRow icon={Plus} title="Import a PDF map" onPress={() => router.push('/import')} />
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
