// pdf.js looks for an image decoder as it loads, so the order matters.
import './installJpegDecoder';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
