export { GoodnightScreen as default } from '@/features/reader/GoodnightScreen';
