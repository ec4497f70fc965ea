import { isPhoto } from '@wildland/core/attachments/attachment';
import { isUnsent, type LocalAttachment } from '../../data/attachmentCollection';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { getPhotoFileName } from './photos/photoFileName';
import { useAttachmentRepository } from './useAttachments';

interface AttachmentActions {
  shareCopy: () => void;
  confirmDeletion: (onDeleted?: () => void) => void;
}

export function useAttachmentActions(attachment: LocalAttachment): AttachmentActions {
  const { shareSheet } = useRuntime().services;
  const repository = useAttachmentRepository();
  const { confirmAction, runSave, showError } = useFeedback();
  const [noun, mimeType] = isPhoto(attachment)
    ? ['photo', 'image/jpeg']
    : ['shared map', 'application/pdf'];
  // The name becomes a path on this device, so a teammate's `fileName` is never used.
  const name = isPhoto(attachment) ? getPhotoFileName(attachment.createdAt) : 'Map.pdf';

  function describeDeletion(): string {
    if (!isPhoto(attachment)) return 'Anyone who has added it keeps their copy, and so do you.';
    return isUnsent(attachment)
      ? 'This device has the only copy.'
      : 'It’s deleted from every device. This can’t be undone.';
  }

  return {
    shareCopy() {
      repository.files
        .readBytes(attachment)
        .then((bytes) => shareSheet.shareFile({ name, mimeType, bytes }))
        .catch(() => showError(`This ${noun} couldn’t be shared.`));
    },
    confirmDeletion(onDeleted) {
      runSave(async () => {
        const isConfirmed = await confirmAction({
          title: `Delete this ${noun}?`,
          message: describeDeletion(),
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await repository.deleteAttachment(attachment);
        onDeleted?.();
      });
    },
  };
}
