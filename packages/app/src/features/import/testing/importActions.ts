import { screen } from '@testing-library/react-native';
import { featureCollection, getMapPartition } from '../../../data/collections';
import { pressControl, type renderApp } from '../../../testing/renderApp';

export type App = Awaited<ReturnType<typeof renderApp>>;

export async function confirmImport(buttonLabel: string) {
  await pressControl(buttonLabel);
  await screen.findByText(/^Added /);
}

export async function readFeatures({ runtime }: App, incidentId: string | null = null) {
  const features = await runtime.documents.readDocuments(
    featureCollection,
    getMapPartition(incidentId),
  );
  return features.filter(({ deleted }) => !deleted).sort((a, b) => (a.name < b.name ? -1 : 1));
}
