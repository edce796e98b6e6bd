import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeDevice } from '@/services/device/native-device';
import type { AppConfig } from '@/services/runtime';

const { apiUrl, sentryDsn }: Partial<AppConfig> = Constants.expoConfig?.extra ?? {};
if (!apiUrl) throw new Error('API_URL was not set when this app was built.');

const props = { device: createNativeDevice(), config: { apiUrl, sentryDsn } };

registerRootComponent(() => createElement(App, props));
