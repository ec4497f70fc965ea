export { PrintPreviewScreen as default } from '../src/features/print/PrintPreviewScreen';
