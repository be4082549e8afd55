import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { AREA_TEXT } from '@Constants/Text/areas';
import { useScreenRecord } from '@Features/Life/hooks/useScreenRecord';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { AreaDetails } from './Components/AreaDetails';

export function AreaScreen({ route }: ScreenProps<'Area'>): ReactElement {
  const area = useScreenRecord('area', route.params?.areaId);
  if (!area) return <MissingRecordScreen title={AREA_TEXT.title} />;
  return <AreaDetails key={area.id} area={area} />;
}
