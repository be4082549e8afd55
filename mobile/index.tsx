import { createWidgetTaskHandler } from '@Components/Glance/android/createWidgetTaskHandler';
import { createDeviceServices } from '@Services/createDeviceServices';
import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './App';

const services = createDeviceServices();

registerWidgetTaskHandler(createWidgetTaskHandler(services.glance.readSnapshot, services.clock));
registerRootComponent(() => <App services={services} />);
