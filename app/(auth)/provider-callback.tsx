export { ProviderCallbackScreen as default } from '@/features/auth/ProviderCallbackScreen';
