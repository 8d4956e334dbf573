import 'react-native-get-random-values';
import { createDeviceServices } from '@trm/mobile/device/services';
import { startApp } from '@trm/mobile/src/start';
import { consoleMonitor } from './console-monitor';

// Metro serves the app on its own port, so even a browser needs the server's address.
startApp(createDeviceServices({ serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL), monitor: consoleMonitor }));
