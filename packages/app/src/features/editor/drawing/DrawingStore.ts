import { createDraft, restoreDraft, type DraftProgress } from '@wildland/core/editing/draft';
import { getInitialShape, type Drawing, type DrawingSubject } from '@wildland/core/editing/drawing';
import { createStore } from 'zustand/vanilla';
import type { Collection } from '../../../data/database/collection';
import type { DocumentStore } from '../../../data/database/DocumentStore';
import { memoizePerRuntime } from '../../../runtime/runtime';

const DOCUMENT_ID = 'current';

type StoredProgress = DraftProgress & Pick<Drawing, 'symbolCode'>;

// The subject can hold megabytes of geometry, so it is stored apart from what each edit rewrites.
export const drawingSubjectCollection: Collection<DrawingSubject> = {
  name: 'drawingSubject',
  getId: () => DOCUMENT_ID,
};
export const drawingProgressCollection: Collection<StoredProgress> = {
  name: 'drawingProgress',
  getId: () => DOCUMENT_ID,
};

function getProgress({
  symbolCode,
  draft: { mode, appliedSteps, undoneSteps },
}: Drawing): StoredProgress {
  return { symbolCode, mode, appliedSteps, undoneSteps };
}

/** The one drawing in progress. A change takes effect at once, and resolves when it is stored. */
class DrawingStore {
  readonly state = createStore<{ drawing: Drawing | null }>(() => ({ drawing: null }));

  constructor(private readonly documents: DocumentStore) {}

  /** Restores the drawing that was in progress when the app last ran. */
  loadDrawing(): Promise<void> {
    // Reading within a write keeps a concurrent change from separating the two documents.
    return this.documents.writeBatch(async () => {
      const subject = await this.documents.readDocument(drawingSubjectCollection, DOCUMENT_ID);
      const progress = await this.documents.readDocument(drawingProgressCollection, DOCUMENT_ID);
      if (!subject || !progress || this.state.getState().drawing) return;
      const draft = restoreDraft(getInitialShape(subject), progress);
      this.state.setState({ drawing: { subject, symbolCode: progress.symbolCode, draft } });
    });
  }

  startDrawing(subject: DrawingSubject, symbolCode: string | null): Promise<void> {
    const drawing = { subject, symbolCode, draft: createDraft(getInitialShape(subject)) };
    this.state.setState({ drawing });
    return this.documents.writeBatch((batch) => {
      batch.putDocument(drawingSubjectCollection, subject);
      batch.putDocument(drawingProgressCollection, getProgress(drawing));
    });
  }

  async updateDrawing(changes: Partial<Pick<Drawing, 'draft' | 'symbolCode'>>): Promise<void> {
    const current = this.state.getState().drawing;
    if (!current) return;
    const drawing = { ...current, ...changes };
    this.state.setState({ drawing });
    await this.documents.writeBatch((batch) =>
      batch.putDocument(drawingProgressCollection, getProgress(drawing)),
    );
  }

  clearDrawing(): Promise<void> {
    this.state.setState({ drawing: null });
    return this.documents.writeBatch((batch) => {
      batch.removeDocument(drawingSubjectCollection, DOCUMENT_ID);
      batch.removeDocument(drawingProgressCollection, DOCUMENT_ID);
    });
  }
}

export const getDrawingStore = memoizePerRuntime(({ documents, session }) => {
  const store = new DrawingStore(documents);
  // Signing out erases the stored drawing together with the account's other data.
  session.state.subscribe(({ account }, previous) => {
    if (previous.account && !account) store.state.setState({ drawing: null });
  });
  return store;
});
