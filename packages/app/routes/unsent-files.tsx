export { UnsentFilesScreen as default } from '../src/features/attachments/UnsentFilesScreen';
