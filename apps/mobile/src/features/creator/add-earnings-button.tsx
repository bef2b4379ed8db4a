import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/button';

export function AddEarningsButton() {
  return (
    <Button
      label="Add earnings"
      icon={Plus}
      tone="success"
      onPress={() => router.navigate('/creator/earnings')}
    />
  );
}
