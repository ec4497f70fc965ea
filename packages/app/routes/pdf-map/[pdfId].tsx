export { PdfPageScreen as default } from '../../src/features/pdfMaps/PdfPageScreen';
