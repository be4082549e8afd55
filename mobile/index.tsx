import { createDeviceServices } from '@Services/createDeviceServices';
import { registerRootComponent } from 'expo';

import { App } from './App';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
