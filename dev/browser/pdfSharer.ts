import type { PdfSharer } from '@/core/services/types';

async function createObjectUrl(fileUri: string): Promise<string> {
  const response = await fetch(fileUri);
  return URL.createObjectURL(await response.blob());
}

/** Downloads the file instead of sharing it, and opens it in a tab instead of printing it. */
export const browserPdfSharer: PdfSharer = {
  async sharePdf(fileUri) {
    const link = document.createElement('a');
    link.href = await createObjectUrl(fileUri);
    link.download = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
    link.click();
  },
  async printPdf(fileUri) {
    window.open(await createObjectUrl(fileUri));
  },
};
