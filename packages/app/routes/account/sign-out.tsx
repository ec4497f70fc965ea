export { SignOutScreen as default } from '../../src/features/account/SignOutScreen';
