export { CreatorScreen as default } from '@/features/creator/creator-screen';
