import type { Attachment } from '@wildland/core/attachments/attachment';
import type { Collection } from './database/collection';

export type AttachmentProblem = 'forbidden' | 'feature_missing' | 'quota_exceeded' | 'unreadable';

export interface LocalAttachment extends Attachment {
  status:
    /** This device has the only copy. */
    | 'uploading'
    /** The server refused it, and it stays until the user deletes it. */
    | 'rejected'
    /** A PDF map that the user has not seen yet. */
    | 'offered'
    | 'downloading'
    /** On the server. A photo's file is stored here too; a PDF map's belongs to the PDF library. */
    | 'synced'
    | 'deleting';
  problem?: AttachmentProblem;
}

export const attachmentCollection: Collection<LocalAttachment> = {
  name: 'attachments',
  getId: (attachment) => attachment.id,
};

export function isUnsent({ status }: LocalAttachment): boolean {
  return status === 'uploading' || status === 'rejected';
}
