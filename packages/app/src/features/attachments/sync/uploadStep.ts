import { toBase64 } from '@exodus/bytes/base64.js';
import { getChunkCount, isPhoto } from '@wildland/core/attachments/attachment';
import {
  startUploadEndpoint,
  uploadChunkEndpoint,
} from '@wildland/core/attachments/attachmentEndpoints';
import { getAttachmentRepository } from '../storage/AttachmentRepository';
import { RequestError, type Transfer } from './transfer';

async function startUpload({ runtime, attachment, signal }: Transfer): Promise<number | undefined> {
  const repository = getAttachmentRepository(runtime);
  const result = await runtime.api.callEndpoint(startUploadEndpoint, attachment, signal);
  if (result.ok) return result.value.receivedChunkCount;

  switch (result.error) {
    case 'deleted':
      await repository.removeLocalCopy(attachment.id);
      return undefined;
    case 'forbidden':
    case 'feature_missing':
    case 'quota_exceeded':
      await repository.setStatus(attachment.id, 'rejected', result.error);
      return undefined;
    default:
      throw new RequestError(result.error);
  }
}

export async function runUploadStep(transfer: Transfer): Promise<number | undefined> {
  const { runtime, attachment, chunkIndex, signal } = transfer;
  const repository = getAttachmentRepository(runtime);
  if (chunkIndex === undefined) return startUpload(transfer);
  if (chunkIndex >= getChunkCount(attachment)) {
    await repository.setStatus(attachment.id, 'synced');
    if (!isPhoto(attachment)) await repository.files.deleteChunks(attachment.id);
    return undefined;
  }

  const chunk = await repository.files.readChunk(attachment.id, chunkIndex);
  if (!chunk) {
    await repository.setStatus(attachment.id, 'rejected', 'unreadable');
    return undefined;
  }
  const body = { attachmentId: attachment.id, chunkIndex, base64: toBase64(chunk) };
  const result = await runtime.api.callEndpoint(uploadChunkEndpoint, body, signal);
  if (!result.ok) throw new RequestError(result.error);
  return result.value.receivedChunkCount;
}
