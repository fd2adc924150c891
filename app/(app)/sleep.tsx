export { SleepScreen as default } from '@/features/sleep/SleepScreen';
