import { createDeviceServices } from '@Services/createDeviceServices';
import type { ReactElement } from 'react';

import { PhoneLayout } from '../Components/PhoneLayout';
import { createDevEnvironment } from '../devEnvironment';

const environment = createDevEnvironment(createDeviceServices());
void environment.services.clock.followServer();

export function PhoneRoot(): ReactElement {
  return <PhoneLayout environment={environment} />;
}
