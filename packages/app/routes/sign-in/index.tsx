export { SignInScreen as default } from '../../src/features/account/SignInScreen';
