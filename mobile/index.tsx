import { runBackgroundRefresh } from '@Features/Background/runBackgroundRefresh';
import { createWidgetTaskHandler } from '@Features/Widgets/android/createWidgetTaskHandler';
import { registerBackgroundTask } from '@Services/backgroundTask';
import { createDeviceServices } from '@Services/createDeviceServices';
import { createDataLayer } from '@Store/dataLayer';
import { createId } from '@Utils/createId';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './App';

void preventAutoHideAsync();

const services = createDeviceServices();
const dataLayer = createDataLayer({ ...services, createId });

registerBackgroundTask(() => runBackgroundRefresh(services, dataLayer));
registerWidgetTaskHandler(createWidgetTaskHandler(services.widgets.readSnapshot, services.clock));
registerRootComponent(() => <App services={services} sharedDataLayer={dataLayer} />);
