import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { getApiUrl } from './src/config/apiUrl';
import { openDeviceDatabase } from './src/device/deviceDatabase';
import { enableOfflineLaunch } from './src/device/offlineLaunch';
import { i18n } from './src/i18n/i18n';
import { createHttpServices } from './src/services/appServices';
import { accountTokenSource } from './src/stores/accountStore';
import { showSnackbar } from './src/stores/snackbarStore';

const services = createHttpServices(getApiUrl(), accountTokenSource);

registerRootComponent(() => createElement(App, { services, openDatabase: openDeviceDatabase }));

enableOfflineLaunch((applyUpdate) =>
  showSnackbar(i18n.t('updateReady'), { action: { label: i18n.t('actions.reload'), onPress: applyUpdate } }),
);
