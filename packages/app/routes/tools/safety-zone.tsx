export { SafetyZoneScreen as default } from '../../src/features/tools/safetyZone/SafetyZoneScreen';
