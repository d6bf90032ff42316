import 'react-native-get-random-values';
import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { createElement, Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/root/AppRoot';
import type { Services } from '@/lib/services/services';

// The imports are dynamic because each platform's modules crash on the other.
async function loadServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? (await import('./browser/loadBrowserServices')).loadBrowserServices()
    : (await import('./phone/createPhoneServices')).createPhoneServices();
}

const services = loadServices();

function DevelopmentApp(): ReactElement {
  return createElement(AppRoot, { services: use(services) });
}

registerRootComponent(() =>
  createElement(Suspense, null, createElement(DevelopmentApp))
);
