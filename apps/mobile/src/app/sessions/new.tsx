export { LogSessionScreen as default } from '@/features/sessions/log-session-screen';
