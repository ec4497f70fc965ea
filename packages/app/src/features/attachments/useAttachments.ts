import { getChunkCount } from '@wildland/core/attachments/attachment';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  attachmentCollection,
  type AttachmentProblem,
  type LocalAttachment,
} from '../../data/attachmentCollection';
import { useDocuments } from '../../runtime/useDocuments';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities } from '../../runtime/useSession';
import { getAttachmentRepository, type AttachmentRepository } from './storage/AttachmentRepository';
import { getAttachmentSync } from './sync/AttachmentSync';

const PROBLEM_MESSAGES: Record<AttachmentProblem, string> = {
  forbidden: 'Not sent: you can no longer edit this map',
  feature_missing: 'Not sent: its feature isn’t on the shared map',
  quota_exceeded: 'Not sent: this map has no room for more files',
  unreadable: 'This file couldn’t be read',
};

export function useAttachmentRepository(): AttachmentRepository {
  return getAttachmentRepository(useRuntime());
}

/** The attachments of all maps, newest first; undefined while loading. */
export function useAttachments(): LocalAttachment[] | undefined {
  const attachments = useDocuments(attachmentCollection);
  return useMemo(
    () =>
      attachments
        ?.filter(({ status }) => status !== 'deleting')
        .sort((a, b) => b.createdAt - a.createdAt),
    [attachments],
  );
}

/** What an attachment is waiting for; null when it is waiting for nothing. */
export function useTransferText(attachment: LocalAttachment): string | null {
  const { state } = getAttachmentSync(useRuntime());
  const chunkCount = useStore(state, ({ chunkCountsById }) => chunkCountsById[attachment.id]);
  const hasStorageError = useStore(state, (transferState) => transferState.hasStorageError);
  const { canSync } = useCapabilities();
  const { status, problem } = attachment;
  if (problem) return PROBLEM_MESSAGES[problem];
  if (status !== 'uploading' && status !== 'downloading') return null;

  if (chunkCount !== undefined) {
    const percent = Math.floor((100 * chunkCount) / getChunkCount(attachment));
    return `${status === 'uploading' ? 'Sending' : 'Downloading'} ${percent}%`;
  }
  if (status === 'uploading') return canSync ? 'Waiting to send' : 'Only on this device';
  return hasStorageError ? 'Free up storage to download' : 'Waiting to download';
}
