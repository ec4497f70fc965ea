export { PasswordScreen as default } from '../../src/features/account/PasswordScreen';
