export { NewStoryScreen as default } from '@/features/new-story/NewStoryScreen';
