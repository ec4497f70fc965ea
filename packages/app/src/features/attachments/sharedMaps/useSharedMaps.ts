import { isPhoto } from '@wildland/core/attachments/attachment';
import { getPdfSourcePath, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { useMutation } from '@tanstack/react-query';
import type { LocalAttachment } from '../../../data/attachmentCollection';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { useAttachmentRepository, useAttachments } from '../useAttachments';

export function isSameFile(pdf: ImportedPdf, sharedMap: LocalAttachment): boolean {
  return pdf.fileName === sharedMap.fileName && pdf.sizeBytes === sharedMap.sizeBytes;
}

/** Newest first; undefined while loading. */
export function useSharedMaps(incidentId: string): LocalAttachment[] | undefined {
  return useAttachments()?.filter(
    (attachment) => attachment.incidentId === incidentId && !isPhoto(attachment),
  );
}

export function useSharePdf(
  incidentId: string,
  pdf: ImportedPdf,
): { sharePdf: () => void; isPending: boolean } {
  const { clock, services } = useRuntime();
  const repository = useAttachmentRepository();
  const { showSaveError } = useFeedback();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const bytes = await services.fileStore.readFile(getPdfSourcePath(pdf.id));
      if (!bytes) throw new Error(`The source file of PDF ${pdf.id} is missing`);
      const createdAt = clock.getTimeMs();
      await repository.addAttachment(
        { incidentId, featureId: null, fileName: pdf.fileName, createdAt },
        bytes,
      );
    },
    onError: showSaveError,
  });
  return { sharePdf: () => mutate(), isPending };
}
