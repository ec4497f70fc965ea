export { IncidentsScreen as default } from '../../src/features/incidents/IncidentsScreen';
