export { TalkActivityScreen as default } from '@/features/talk/TalkActivityScreen';
