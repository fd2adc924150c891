import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfSharer } from '../types';

/** iOS rejects with this code when the parent cancels the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const phonePdfSharer: PdfSharer = {
  sharePdf: (fileUri, title) =>
    shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
  printPdf: (fileUri) =>
    printAsync({ uri: fileUri }).catch((error: { code?: string }) => {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }),
};
