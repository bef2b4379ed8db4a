import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app-root';

import { createBrowserStandIns, createDevServices, getDevServerUrl } from './dev-services';
import { createPreviewHandle } from './preview-handle';

const options = globalThis.previewOptions;
const devServices = createDevServices(options?.apiUrl ?? getDevServerUrl());
const standIns = Platform.OS === 'web' ? createBrowserStandIns() : null;
const services = { ...devServices, ...standIns };

if (standIns) {
  standIns.push.permission = options?.pushPermission ?? 'undetermined';
  globalThis.preview = createPreviewHandle({ ...devServices, ...standIns });
}

registerRootComponent(() => <App services={services} />);
