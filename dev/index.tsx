import '@expo/metro-runtime';

import { launch } from './launch';

// Without an icon, the browser asks for one and logs an error.
document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: 'data:,' }));

launch(window.phoneSetup ?? {});
