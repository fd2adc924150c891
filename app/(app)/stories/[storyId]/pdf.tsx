export { PdfScreen as default } from '@/features/pdf/PdfScreen';
