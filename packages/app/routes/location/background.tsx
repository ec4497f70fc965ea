export { BackgroundLocationScreen as default } from '../../src/features/location/BackgroundLocationScreen';
