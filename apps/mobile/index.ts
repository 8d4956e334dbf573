import 'react-native-get-random-values';
import { createDeviceServices } from './device/services';
import { startApp } from './src/start';

startApp(createDeviceServices());
