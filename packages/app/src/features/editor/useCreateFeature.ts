import type { Feature, NewFeature } from '@wildland/core/model/feature';
import { generateFeatureName } from '@wildland/core/model/featureNames';
import { featureCollection, getMapPartition } from '../../data/collections';
import { useRuntime } from '../../runtime/useRuntime';

/** Returns a function that saves a new feature under the next name of its category on that map. */
export function useCreateFeature(): (
  incidentId: string | null,
  feature: NewFeature,
) => Promise<Feature> {
  const { documents, features } = useRuntime();
  return async (incidentId, feature) => {
    // Opening the query waits for earlier writes, so features saved in succession count up.
    const query = await documents.openLiveQuery(featureCollection, getMapPartition(incidentId));
    const name =
      feature.name ??
      generateFeatureName(
        feature,
        query.getDocuments().filter(({ deleted }) => !deleted),
      );
    return features.createFeature(incidentId, { ...feature, name });
  };
}
