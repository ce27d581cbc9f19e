import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createPhone } from './src/device/phone/phone';

const device = createPhone();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { device }));
