export { AboutGuideScreen as default } from '../../src/features/guide/AboutGuideScreen';
