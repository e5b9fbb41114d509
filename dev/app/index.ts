import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewApp } from './src/PreviewApp';

registerRootComponent(PreviewApp);
