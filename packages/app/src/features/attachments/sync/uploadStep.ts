import { toBase64 } from '@exodus/bytes/base64.js';
import { getChunkBytes, getChunkCount, isPhoto } from '@wildland/core/attachments/attachment';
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
      await repository.setStatus(attachment, 'rejected', result.error);
      return undefined;
    default:
      throw new RequestError(result.error);
  }
}

async function uploadChunk(
  { runtime, attachment, signal }: Transfer,
  chunkIndex: number,
): Promise<number | undefined> {
  const repository = getAttachmentRepository(runtime);
  const chunk = await repository.files.readChunk(attachment.id, chunkIndex);
  // No retry repairs a damaged file, and retrying would block every other transfer.
  if (chunk?.length !== getChunkBytes(attachment, chunkIndex)) {
    await repository.setStatus(attachment, 'rejected', 'unreadable');
    return undefined;
  }
  const body = { attachmentId: attachment.id, chunkIndex, base64: toBase64(chunk) };
  const result = await runtime.api.callEndpoint(uploadChunkEndpoint, body, signal);
  if (!result.ok) throw new RequestError(result.error);
  return result.value.receivedChunkCount;
}

export async function runUploadStep(transfer: Transfer): Promise<number | undefined> {
  const { runtime, attachment, chunkIndex } = transfer;
  if (chunkIndex === undefined) return startUpload(transfer);
  if (chunkIndex < getChunkCount(attachment)) return uploadChunk(transfer, chunkIndex);

  const repository = getAttachmentRepository(runtime);
  await repository.setStatus(attachment, 'synced');
  if (!isPhoto(attachment)) await repository.files.deleteChunks(attachment.id);
  return undefined;
}
