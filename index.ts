import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { phone } from '@/device';
import { Root } from '@/Root';

registerRootComponent(() => createElement(Root, { device: phone }));
