export { EscapeRoutesScreen as default } from '../../src/features/tools/escapeRoutes/EscapeRoutesScreen';
