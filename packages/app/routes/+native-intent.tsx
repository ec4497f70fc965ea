export { redirectSystemPath } from '../src/features/import/fileUris';
