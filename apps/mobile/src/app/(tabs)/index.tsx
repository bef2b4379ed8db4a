export { RadarScreen as default } from '@/features/radar/radar-screen';
