import type { LocationFix } from '@wildland/core/location/locationFix';
import {
  buildReport,
  isReportInProgress,
  reportSchema,
  type Report,
  type ReportKind,
  type ReportLocation,
} from '@wildland/core/reports/report';
import { canPrefillLocation } from '@wildland/core/reports/reportLocation';
import { dequal as isEqual } from 'dequal/lite';
import * as v from 'valibot';
import type { Collection } from '../../../data/database/collection';
import { defineSetting } from '../../../data/SettingsStore';
import type { Runtime } from '../../../runtime/runtime';

/** A setting changes synchronously, which a controlled text input needs, and is then stored. */
export const OPEN_REPORT_SETTINGS = {
  medical: defineSetting('openMedicalReport', v.nullable(reportSchema), null),
  sizeUp: defineSetting('openSizeUpReport', v.nullable(reportSchema), null),
};

export const finishedReportCollection: Collection<Report> = {
  name: 'finishedReports',
  getId: ({ id }) => id,
};

/** Changes the one open report of a kind. Reports are never synced. */
export class ReportStore {
  constructor(
    private readonly runtime: Pick<
      Runtime,
      'clock' | 'documents' | 'generateId' | 'session' | 'settings'
    >,
    private readonly kind: ReportKind,
  ) {}

  /** Continues a report in progress, or else starts a new one. */
  async openReport(): Promise<void> {
    const report = this.getReport();
    if (report && isReportInProgress(report, this.runtime.clock.getTimeMs())) return;
    await this.startReport();
  }

  /** Finishes the open report, if there is one, and opens a new one. */
  async startReport(): Promise<void> {
    const { clock, generateId, session } = this.runtime;
    await this.archiveReport();
    await this.setReport({
      ...buildReport(generateId(), this.kind, clock.getTimeMs()),
      values: { callSign: session.state.getState().account?.callsign ?? '' },
    });
  }

  async finishReport(): Promise<void> {
    await this.archiveReport();
    await this.setReport(null);
  }

  /** Undoes the `startReport` that finished `report`. */
  async reopenReport(report: Report): Promise<void> {
    await this.archiveReport();
    await this.setReport(report);
    await this.runtime.documents.writeBatch((batch) =>
      batch.removeDocument(finishedReportCollection, report.id),
    );
  }

  setFieldValue(key: string, value: string): Promise<void> {
    const values = { ...this.getReport()?.values, [key]: value };
    return this.updateReport({ values, editedAt: this.runtime.clock.getTimeMs() });
  }

  setLocation(location: ReportLocation): Promise<void> {
    const hasMoved = !isEqual(location.position, this.getReport()?.location?.position);
    return this.updateReport({
      location,
      editedAt: this.runtime.clock.getTimeMs(),
      ...(hasMoved && { prefilledValues: {} }),
    });
  }

  /** Does nothing unless `canPrefillLocation` allows it. A prefill does not count as an edit. */
  async prefillLocation(fix: LocationFix): Promise<void> {
    const report = this.getReport();
    if (!report || !canPrefillLocation(report, fix, this.runtime.clock.getTimeMs())) return;
    await this.updateReport({ location: fix, prefilledValues: {} });
  }

  prefillValues(prefilledValues: Report['prefilledValues']): Promise<void> {
    return this.updateReport({ prefilledValues });
  }

  private async updateReport(changes: Partial<Report>): Promise<void> {
    const report = this.getReport();
    if (report) await this.setReport({ ...report, ...changes });
  }

  /** A report that was never edited is not kept. */
  private async archiveReport(): Promise<void> {
    const report = this.getReport();
    if (!report?.editedAt) return;
    await this.runtime.documents.writeBatch((batch) =>
      batch.putDocument(finishedReportCollection, report),
    );
  }

  private getReport(): Report | null {
    return this.runtime.settings.getValue(OPEN_REPORT_SETTINGS[this.kind]);
  }

  private setReport(report: Report | null): Promise<void> {
    return this.runtime.settings.setValue(OPEN_REPORT_SETTINGS[this.kind], report);
  }
}
