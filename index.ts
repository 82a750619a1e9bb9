import { createDeviceAdapters } from 'services/adapters/createDeviceAdapters';
import { startApp } from 'startApp';

startApp(createDeviceAdapters());
