export { MapScreen as default } from '../../src/features/map/MapScreen';
