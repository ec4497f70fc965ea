import { screen, waitFor } from '@testing-library/react-native';
import type { NewFeature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { featureCollection } from '../../../data/collections';
import {
  fillField,
  pressControl,
  renderIncidentApp,
  type renderApp,
} from '../../../testing/renderApp';
import { ORIGIN } from './editorFixtures';

type App = Pick<Awaited<ReturnType<typeof renderApp>>, 'map' | 'runtime' | 'services'>;

export async function addPoints(app: App, positions: Position[]) {
  for (const position of positions) {
    app.map.panTo(position);
    await pressControl('Add point');
  }
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export async function pickSymbol(name: string) {
  await fillField('Search symbols', name);
  await pressControl(name);
}

export async function setGpsPosition({ services }: App, position: Position) {
  await waitFor(async () => {
    await services.locationSource.setPosition(position);
    screen.getByText(/^You ·/);
  });
}

/** Waits until the device's features, in the order of their names, match `expected`. */
export function expectFeatures({ runtime }: App, expected: object[]) {
  return waitFor(async () => {
    const features = await runtime.documents.readDocuments(featureCollection);
    expect(
      features.filter(({ deleted }) => !deleted).sort((a, b) => a.name.localeCompare(b.name)),
    ).toMatchObject(expected);
  });
}

/** Opens an incident that has `features`, and presses the map at `ORIGIN`. */
export async function selectFeature(
  features: NewFeature[],
  options: Parameters<typeof renderIncidentApp>[0] = {},
) {
  const app = await renderIncidentApp({ ...options, features });
  await waitFor(() => expect(app.map.getFeatures()).toHaveLength(features.length));
  app.map.panTo(ORIGIN);
  app.map.pressAt(ORIGIN);
  return app;
}
