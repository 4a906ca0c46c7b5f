import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/services/createDeviceServices';
import { App } from '@/shell/App';
import { startApp } from '@/shell/startApp';

const services = createDeviceServices();

startApp(services);
registerRootComponent(() => <App services={services} />);
