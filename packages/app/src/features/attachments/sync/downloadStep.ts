import { fromBase64 } from '@exodus/bytes/base64.js';
import { getChunkCount, isPhoto } from '@wildland/core/attachments/attachment';
import { downloadChunkEndpoint } from '@wildland/core/attachments/attachmentEndpoints';
import { getPdfLibrary } from '../../pdfMaps/PdfLibrary';
import { getAttachmentRepository } from '../storage/AttachmentRepository';
import { RequestError, type Transfer } from './transfer';

async function finishDownload({ runtime, attachment }: Transfer): Promise<void> {
  const repository = getAttachmentRepository(runtime);
  if (isPhoto(attachment)) return repository.setStatus(attachment, 'synced');

  const bytes = await repository.files.readBytes(attachment);
  const result = await getPdfLibrary(runtime).addPdf({ fileName: attachment.fileName, bytes });
  await repository.setStatus(attachment, 'synced', result.ok ? undefined : 'unreadable');
  await repository.files.deleteChunks(attachment.id);
}

export async function runDownloadStep(transfer: Transfer): Promise<number | undefined> {
  const { runtime, attachment, chunkIndex, signal } = transfer;
  const repository = getAttachmentRepository(runtime);
  if (chunkIndex === undefined) return repository.files.countChunks(attachment.id);
  if (chunkIndex >= getChunkCount(attachment)) {
    await finishDownload(transfer);
    return undefined;
  }

  const body = { attachmentId: attachment.id, chunkIndex };
  const result = await runtime.api.callEndpoint(downloadChunkEndpoint, body, signal);
  if (result.ok) {
    await repository.files.writeChunk(attachment.id, chunkIndex, fromBase64(result.value.base64));
    return chunkIndex + 1;
  }
  if (result.error !== 'not_found') throw new RequestError(result.error);
  await repository.removeLocalCopy(attachment.id);
  return undefined;
}
