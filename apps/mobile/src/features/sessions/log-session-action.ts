import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

/** The props of every Log Session button. */
export const logSessionAction = {
  label: 'Log Session',
  icon: Plus,
  onPress: () => router.navigate('/sessions/new'),
};
