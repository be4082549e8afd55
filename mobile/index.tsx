import { createWidgetTaskHandler } from '@Features/Widgets/android/createWidgetTaskHandler';
import { createDeviceServices } from '@Services/createDeviceServices';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './App';

void preventAutoHideAsync();

const services = createDeviceServices();

registerWidgetTaskHandler(createWidgetTaskHandler(services.widgets.readSnapshot, services.clock));
registerRootComponent(() => <App services={services} />);
