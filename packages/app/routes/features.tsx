export { FeatureListScreen as default } from '../src/features/editor/list/FeatureListScreen';
