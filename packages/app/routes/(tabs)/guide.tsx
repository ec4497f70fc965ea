export { GuideScreen as default } from '../../src/features/guide/GuideScreen';
