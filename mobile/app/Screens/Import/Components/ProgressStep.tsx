import { Button } from '@Components/Button';
import { LarkHero } from '@Components/LarkHero';
import { Screen } from '@Components/Screen';
import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import type { ReactElement } from 'react';

import { ImportStatusCard, type OpenImport } from './ImportStatusCard';
import { OfflineBanner } from './OfflineBanner';

type ProgressStepProps = {
  title: string;
  openImport: OpenImport;
  isCancelling?: boolean;
  onCancel: () => void;
};

export function ProgressStep({
  title,
  openImport,
  isCancelling,
  onCancel,
}: ProgressStepProps): ReactElement {
  return (
    <Screen
      title={TEXT.title}
      footer={
        <Button variant="secondary" label={TEXT.cancel} loading={isCancelling} onPress={onCancel} />
      }
    >
      <OfflineBanner />
      <LarkHero
        pose="listening"
        icons={['file-document-outline', 'text-search', 'calendar-check-outline']}
        title={title}
        text={TEXT.progress.text}
      />
      <ImportStatusCard openImport={openImport} />
    </Screen>
  );
}
