import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { previewControls } from './preview/controls';
import { createPreviewDevice } from './preview/preview-device';

const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const props = { device: createPreviewDevice(), config: { apiUrl } };

window.previewControls = previewControls;
registerRootComponent(() => createElement(App, props));
