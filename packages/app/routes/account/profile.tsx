export { ProfileScreen as default } from '../../src/features/account/ProfileScreen';
