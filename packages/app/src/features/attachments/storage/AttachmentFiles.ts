import {
  getChunkCount,
  splitIntoChunks,
  type Attachment,
} from '@wildland/core/attachments/attachment';
import { concatenateBytes } from '@wildland/core/files/concatenateBytes';
import type { FileStore } from '@wildland/core/files/FileStore';

const ROOT_DIRECTORY = 'attachments';

function getChunkPath(attachmentId: string, chunkIndex: number): string {
  return `${ROOT_DIRECTORY}/${attachmentId}/${chunkIndex}`;
}

/** Stores one file for each chunk, so that a transfer resumes without reading the rest. */
export class AttachmentFiles {
  constructor(private readonly fileStore: FileStore) {}

  readChunk(attachmentId: string, chunkIndex: number): Promise<Uint8Array | null> {
    return this.fileStore.readFile(getChunkPath(attachmentId, chunkIndex));
  }

  writeChunk(attachmentId: string, chunkIndex: number, bytes: Uint8Array): Promise<void> {
    return this.fileStore.writeFile(getChunkPath(attachmentId, chunkIndex), bytes);
  }

  async countChunks(attachmentId: string): Promise<number> {
    let chunkCount = 0;
    while (await this.fileStore.getFileSize(getChunkPath(attachmentId, chunkCount))) chunkCount++;
    return chunkCount;
  }

  /** Rejects when a chunk is missing. */
  async readBytes(attachment: Attachment): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    for (let chunkIndex = 0; chunkIndex < getChunkCount(attachment); chunkIndex++) {
      const chunk = await this.readChunk(attachment.id, chunkIndex);
      if (!chunk) throw new Error(`Chunk ${chunkIndex} of attachment ${attachment.id} is missing`);
      chunks.push(chunk);
    }
    return concatenateBytes(chunks);
  }

  async writeBytes(attachmentId: string, bytes: Uint8Array): Promise<void> {
    for (const [chunkIndex, chunk] of splitIntoChunks(bytes).entries()) {
      await this.writeChunk(attachmentId, chunkIndex, chunk);
    }
  }

  deleteChunks(attachmentId: string): Promise<void> {
    return this.fileStore.deleteDirectory(`${ROOT_DIRECTORY}/${attachmentId}`);
  }

  deleteAllChunks(): Promise<void> {
    return this.fileStore.deleteDirectory(ROOT_DIRECTORY);
  }
}
