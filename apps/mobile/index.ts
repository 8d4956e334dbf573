import 'react-native-get-random-values';
import { registerServiceWorker } from './device/service-worker';
import { createDeviceServices } from './device/services';
import { startApp } from './src/start';

startApp(createDeviceServices());
void registerServiceWorker();
