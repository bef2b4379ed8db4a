import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod/v4';

import { App } from '@/app-root';
import { defineAlertTask } from '@/features/alerts/price-check';
import { createDeviceServices } from '@/services/device-services';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
const services = createDeviceServices(apiUrl);

defineAlertTask(services);
registerRootComponent(() => <App services={services} />);
