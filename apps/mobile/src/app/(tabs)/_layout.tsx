import { Tabs } from 'expo-router/js-tabs';
import Bird from 'lucide-react-native/icons/bird';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Radar from 'lucide-react-native/icons/radar';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';

import { Icon } from '@/components/icon';
import { TabBar } from '@/components/tab-bar';

const TABS = [
  { name: 'index', title: 'Radar', icon: Radar },
  { name: 'stats', title: 'Stats', icon: ChartNoAxesColumn },
  { name: 'coach', title: 'Coach', icon: Bird },
  { name: 'missions', title: 'Missions', icon: Target },
  { name: 'profile', title: 'Profile', icon: UserRound },
];

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <Icon icon={icon} color={String(color)} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
