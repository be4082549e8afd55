import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { LarkHero } from '@Components/LarkHero';
import { Screen } from '@Components/Screen';
import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import { ImportStatusCard, type OpenImport } from '@Features/Imports/ImportStatusCard';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ReactElement } from 'react';

import { OfflineBanner } from './OfflineBanner';

type ProgressStepProps = {
  title: string;
  openImport: OpenImport;
  /** Whether the latest request for the progress failed. */
  isStale?: boolean;
  isCancelling?: boolean;
  onCancel: () => void;
};

export function ProgressStep({
  title,
  openImport,
  isStale = false,
  isCancelling,
  onCancel,
}: ProgressStepProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Screen
      title={TEXT.title}
      footer={
        <Button variant="secondary" label={TEXT.cancel} loading={isCancelling} onPress={onCancel} />
      }
    >
      <OfflineBanner />
      {isStale && isOnline && <Banner tone="warning" text={TEXT.progress.unreachable} />}
      <ImportStatusCard openImport={openImport} />
      <LarkHero
        pose="listening"
        icons={['file-document-outline', 'text-search', 'calendar-check-outline']}
        title={title}
        text={TEXT.progress.text}
      />
    </Screen>
  );
}
