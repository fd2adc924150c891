export { TalkListScreen as default } from '@/features/talk/TalkListScreen';
