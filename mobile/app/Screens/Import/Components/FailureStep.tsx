import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import type { ErrorCode } from '@daylark/core';
import { ImportStatusCard, type OpenImport } from '@Features/Imports/ImportStatusCard';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ReactElement } from 'react';

import { DiscardButton } from './DiscardButton';
import { OfflineBanner } from './OfflineBanner';

/** Errors that a retry with the same file would repeat. */
const FILE_ERROR_CODES = new Set<ErrorCode | null | undefined>([
  'file_empty',
  'file_encrypted',
  'file_corrupt',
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
  const isOnline = useIsOnline();
  const canRetry = !FILE_ERROR_CODES.has(errorCode);
  // A busy server can also cause `file_too_complex`, but the file is the likelier cause.
  const prefersRetry = canRetry && errorCode !== 'file_too_complex';
  return (
    <Screen
      title={TEXT.title}
      right={<DiscardButton disabled={isBusy} onPress={onDiscard} />}
      footer={
        <>
          {canRetry && (
            <Button
              variant={prefersRetry ? 'primary' : 'secondary'}
              icon="refresh"
              label={TEXT.retry}
              disabled={isBusy || !isOnline}
              onPress={() => runWithinLimit('imports', 0, onRetry)}
            />
          )}
          <Button
            variant={prefersRetry ? 'secondary' : 'primary'}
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
