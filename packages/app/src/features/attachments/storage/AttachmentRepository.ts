import { attachmentSchema, type Attachment } from '@wildland/core/attachments/attachment';
import * as v from 'valibot';
import {
  attachmentCollection,
  type AttachmentProblem,
  type LocalAttachment,
} from '../../../data/attachmentCollection';
import { memoizePerRuntime, type Runtime } from '../../../runtime/runtime';
import { AttachmentFiles } from './AttachmentFiles';

type NewAttachment = Pick<Attachment, 'incidentId' | 'featureId' | 'fileName' | 'createdAt'>;

/** The attachments on this device. Every change is local; `AttachmentSync` sends it. */
export class AttachmentRepository {
  readonly files: AttachmentFiles;

  constructor(private readonly runtime: Runtime) {
    this.files = new AttachmentFiles(runtime.services.fileStore);
  }

  /** Rejects, and keeps nothing, when the file is too large or storage fails. */
  async addAttachment(fields: NewAttachment, bytes: Uint8Array): Promise<void> {
    const { documents, generateId, session } = this.runtime;
    const attachment = v.parse(attachmentSchema, {
      ...fields,
      id: generateId(),
      authorId: session.state.getState().account?.userId ?? null,
      sizeBytes: bytes.length,
    });
    try {
      await this.files.writeBytes(attachment.id, bytes);
      await documents.writeBatch((batch) =>
        batch.putDocument(attachmentCollection, { ...attachment, status: 'uploading' }),
      );
    } catch (error) {
      await this.files.deleteChunks(attachment.id);
      throw error;
    }
  }

  /** Does nothing if the attachment has since been deleted, or moved to a copy of its feature. */
  setStatus(
    { id, featureId }: Attachment,
    status: LocalAttachment['status'],
    problem?: AttachmentProblem,
  ): Promise<void> {
    const { documents } = this.runtime;
    return documents.writeBatch(async (batch) => {
      const attachment = await documents.readDocument(attachmentCollection, id);
      if (attachment?.featureId !== featureId || attachment.status === 'deleting') return;
      batch.putDocument(attachmentCollection, { ...attachment, status, problem });
    });
  }

  /** Deletes the attachment for every member. */
  async deleteAttachment(attachment: Attachment): Promise<void> {
    await this.setStatus(attachment, 'deleting');
    await this.files.deleteChunks(attachment.id);
  }

  /** Removes the attachment from this device only. */
  async removeLocalCopy(attachmentId: string): Promise<void> {
    await this.runtime.documents.writeBatch((batch) =>
      batch.removeDocument(attachmentCollection, attachmentId),
    );
    await this.files.deleteChunks(attachmentId);
  }
}

export const getAttachmentRepository = memoizePerRuntime(
  (runtime) => new AttachmentRepository(runtime),
);
