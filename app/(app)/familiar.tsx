export { FamiliarScreen as default } from '@/features/familiar/FamiliarScreen';
