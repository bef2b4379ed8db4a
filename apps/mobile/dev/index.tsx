import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Dimensions, Platform } from 'react-native';

import { App } from '@/app-root';
import { defineAlertTask } from '@/features/alerts/price-check';

import { preserveCoveredScreenLayout } from './covered-screens';
import { createBrowserStandIns, createDevServices, getDevServerUrl } from './dev-services';
import { DevPanel } from './panel/dev-panel';
import { createPreviewHandle } from './preview-handle';

const options = globalThis.previewOptions;
const devServices = createDevServices(options?.apiUrl ?? getDevServerUrl());
const standIns = Platform.OS === 'web' ? createBrowserStandIns() : null;
const services = { ...devServices, ...standIns };

if (standIns) {
  preserveCoveredScreenLayout();
  standIns.push.permission = options?.pushPermission ?? 'undetermined';
  Dimensions.get('window').fontScale = options?.fontScale ?? 1;
  globalThis.preview = createPreviewHandle({ ...devServices, ...standIns });
}

defineAlertTask(services);
registerRootComponent(() => (
  <>
    <App services={services} />
    {!options?.isPanelHidden && <DevPanel services={services} fakePush={standIns?.push} />}
  </>
));
