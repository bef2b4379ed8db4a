export { SessionHistoryScreen as default } from '@/features/sessions/session-history-screen';
