export { MetricDetailScreen as default } from '@/features/stats/metric-detail-screen';
