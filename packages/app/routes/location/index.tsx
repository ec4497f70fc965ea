export { LocationSettingsScreen as default } from '../../src/features/location/LocationSettingsScreen';
