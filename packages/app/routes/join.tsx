export { JoinScreen as default } from '../src/features/incidents/JoinScreen';
