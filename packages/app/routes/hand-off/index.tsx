export { ChooseFeaturesScreen as default } from '../../src/features/featureTransfer/ChooseFeaturesScreen';
