export { GuideMeScreen as default } from '../src/features/guideMe/GuideMeScreen';
