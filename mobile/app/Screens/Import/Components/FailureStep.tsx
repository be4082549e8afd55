import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import type { ErrorCode } from '@daylark/core';
import { useProGate } from '@Hooks/useProGate';
import type { ReactElement } from 'react';

import { ImportStatusCard, type OpenImport } from './ImportStatusCard';
import { OfflineBanner } from './OfflineBanner';

/** Failures that the same file will most likely meet again. */
const FILE_ERROR_CODES = new Set<ErrorCode | null | undefined>([
  'file_empty',
  'file_encrypted',
  'file_corrupt',
  'file_too_complex',
  'file_unsupported',
  'too_many_pages',
  'image_too_large',
  'payload_too_large',
]);

type FailureStepProps = {
  openImport: OpenImport;
  errorCode: ErrorCode | null | undefined;
  text: string;
  isBusy?: boolean;
  onRetry: () => void;
  onDiscard: () => void;
};

export function FailureStep({
  openImport,
  errorCode,
  text,
  isBusy,
  onRetry,
  onDiscard,
}: FailureStepProps): ReactElement {
  const runWithinLimit = useProGate();
  const isFileError = FILE_ERROR_CODES.has(errorCode);
  return (
    <Screen
      title={TEXT.title}
      footer={
        <>
          <Button
            variant={isFileError ? 'secondary' : 'primary'}
            icon="refresh"
            label={TEXT.retry}
            disabled={isBusy}
            onPress={() => runWithinLimit('imports', 0, onRetry)}
          />
          <Button
            variant={isFileError ? 'primary' : 'secondary'}
            label={TEXT.chooseAnother}
            disabled={isBusy}
            onPress={onDiscard}
          />
        </>
      }
    >
      <OfflineBanner />
      <ImportStatusCard openImport={openImport} />
      <EmptyState pose="sleeping" title={TEXT.failure.title} text={text} />
    </Screen>
  );
}
