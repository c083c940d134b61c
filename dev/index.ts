import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { openDeviceDatabase } from '../src/device/deviceDatabase';
import { createHttpServices } from '../src/services/appServices';
import { accountTokenSource } from '../src/stores/accountStore';
import { getMetroUrl } from './metroUrl';

// The API runs on the machine that serves this bundle.
const { hostname } = getMetroUrl();
const services = createHttpServices(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`, accountTokenSource);

registerRootComponent(() => createElement(App, { services, openDatabase: openDeviceDatabase }));
