export { ArchivedIncidentsScreen as default } from '../../src/features/incidents/ArchivedIncidentsScreen';
