import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { openDeviceDatabase } from '../src/device/deviceDatabase';
import { createHttpServices } from '../src/services/appServices';
import { accountTokenSource } from '../src/stores/accountStore';

// The API runs on the machine that serves this bundle.
const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${metroHost}`);
const services = createHttpServices(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`, accountTokenSource);

registerRootComponent(() => createElement(App, { services, openDatabase: openDeviceDatabase }));
