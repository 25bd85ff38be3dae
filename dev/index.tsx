import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createBaseServices } from '../src/services/device/baseServices';
import type { Services } from '../src/services/device/types';
import { createBrowserServices } from './browser/browserServices';
import { createFakePush } from './standIns/fakePush';
import { AccountChooser, identity } from './standIns/identity';
import { PdfView } from './standIns/PdfView';
import { snackbar, SnackbarHost } from './standIns/snackbar';

// `npm run dev` sets the variable. End-to-end tests serve the app from the origin of their own server.
const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL || window.location.origin;

const services: Services = {
  ...(Platform.OS === 'web' ? createBrowserServices(apiUrl) : createBaseServices(apiUrl)),
  identity,
  push: createFakePush(),
  snackbar,
  PdfView,
};

function DevRoot(): ReactElement {
  return (
    <App services={services}>
      <AccountChooser />
      <SnackbarHost />
    </App>
  );
}

registerRootComponent(DevRoot);
