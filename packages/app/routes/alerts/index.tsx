export { AlertsScreen as default } from '../../src/features/alerts/AlertsScreen';
