export { DevicesScreen as default } from '../../src/features/account/DevicesScreen';
