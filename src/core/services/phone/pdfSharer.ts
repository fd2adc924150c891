import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfSharer } from '../types';

export const phonePdfSharer: PdfSharer = {
  sharePdf: (fileUri, title) =>
    shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
  printPdf: (fileUri) => printAsync({ uri: fileUri }),
};
