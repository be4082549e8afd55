import { Banner } from '@Components/Banner';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ReactElement } from 'react';

export function OfflineBanner({
  text = IMPORT_TEXT.offline,
}: {
  text?: string;
}): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="warning" icon="cloud-off-outline" text={text} />;
}
