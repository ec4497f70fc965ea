import type { Generated } from 'kysely';

export interface AttachmentTables {
  attachments: {
    attachmentId: string;
    scopeId: string;
    featureId: string | null;
    authorId: string | null;
    fileName: string;
    sizeBytes: number;
    /** A deleted attachment keeps its row as a tombstone, so that no device uploads it again. */
    status: Generated<'uploading' | 'complete' | 'deleted'>;
    receivedChunkCount: Generated<number>;
    createdAt: Date;
    uploadStartedAt: Date;
  };
  attachmentChunks: { attachmentId: string; chunkIndex: number; bytes: Buffer };
}
