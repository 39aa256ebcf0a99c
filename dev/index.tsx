import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/app-services';
import { deviceServices } from '@/services/device-services';

import { devSettings } from './dev-settings';
import { DevMenu } from './DevMenu';
import { createFakeBilling } from './fake-billing';
import { emulateFontScale } from './preview/emulate-font-scale';
import { createPreviewServices } from './preview/preview-services';

const isPreview = Platform.OS === 'web';
// On a phone, localhost is the phone, so the API's host is that of Expo's dev server.
const apiHost = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const services: AppServices = {
  ...deviceServices,
  ...(isPreview && createPreviewServices()),
  apiUrl: devSettings.apiUrl ?? `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  createBilling: createFakeBilling,
};

if (isPreview) emulateFontScale();

registerRootComponent(() => (
  <>
    <App services={services} />
    {__DEV__ && <DevMenu />}
  </>
));
