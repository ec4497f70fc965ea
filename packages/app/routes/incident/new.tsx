export { NewIncidentScreen as default } from '../../src/features/incidents/NewIncidentScreen';
