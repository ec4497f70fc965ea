import { buildAccount } from '@wildland/core/testing/factories';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { HOUR_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { openDataLayer } from '../../../data/dataLayer';
import { createDataServices } from '../../../data/testing/dataServices';
import { finishedReportCollection, OPEN_REPORT_SETTINGS, ReportStore } from './ReportStore';

async function openSizeUp() {
  const services = { ...createDataServices('http://server.invalid'), clock: new FakeClock() };
  const { documents, session, settings } = await openDataLayer(services);
  const store = new ReportStore({ ...services, documents, session, settings }, 'sizeUp');
  await store.openReport();
  return {
    store,
    session,
    clock: services.clock,
    getOpenReport: () => settings.getValue(OPEN_REPORT_SETTINGS.sizeUp),
    readFinishedReports: () => documents.readDocuments(finishedReportCollection),
  };
}

test('a report that was edited 11 hours ago is continued', async () => {
  const { store, clock, getOpenReport } = await openSizeUp();
  await store.setFieldValue('incidentName', 'Dome');
  await clock.advanceTime(11 * HOUR_MS);

  await store.openReport();

  expect(getOpenReport()?.values).toHaveProperty('incidentName', 'Dome');
});

test('a report that was edited 12 hours ago is finished, and a new one starts', async () => {
  const { store, clock, getOpenReport, readFinishedReports } = await openSizeUp();
  await store.setFieldValue('incidentName', 'Dome');
  await clock.advanceTime(12 * HOUR_MS);

  await store.openReport();

  expect(getOpenReport()?.values).toEqual({ callSign: '' });
  expect(await readFinishedReports()).toMatchObject([{ values: { incidentName: 'Dome' } }]);
});

test('a reopened report is no longer among the finished ones', async () => {
  const { store, getOpenReport, readFinishedReports } = await openSizeUp();
  await store.setFieldValue('incidentName', 'Dome');
  await store.startReport();
  const [report] = await readFinishedReports();

  await store.reopenReport(report);

  expect(getOpenReport()).toEqual(report);
  expect(await readFinishedReports()).toEqual([]);
});

test('a new report has the account’s callsign', async () => {
  const { store, session, getOpenReport } = await openSizeUp();
  session.state.setState({ account: buildAccount({ callsign: 'DIV A' }) });

  await store.startReport();

  expect(getOpenReport()?.values).toEqual({ callSign: 'DIV A' });
});

test('a report that was never edited is not kept', async () => {
  const { store, readFinishedReports } = await openSizeUp();

  await store.finishReport();

  expect(await readFinishedReports()).toEqual([]);
});

test('a new position clears the terrain of the previous one', async () => {
  const { store, getOpenReport } = await openSizeUp();
  const location = { position: ORIGIN, accuracyM: 5, timeMs: 0 };
  await store.setLocation(location);
  await store.prefillValues({ slope: '40%' });

  await store.setLocation({ ...location, position: getOffsetPosition(500) });

  expect(getOpenReport()?.prefilledValues).toEqual({});
});
