export { AboutScreen as default } from '../src/features/settings/AboutScreen';
