export { UnitsScreen as default } from '../src/features/settings/UnitsScreen';
