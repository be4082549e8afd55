import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { Screen } from '@Components/Screen';
import { ERROR_CODE_TEXT, ERROR_TEXT } from '@Constants/Text/errors';
import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import type { ErrorCode } from '@daylark/core';
import { getApiError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';

import { useImportJob } from '../hooks/useImportJob';
import { FailureStep } from './FailureStep';
import { OfflineBanner } from './OfflineBanner';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { SuccessStep } from './SuccessStep';

type JobStepProps = { importId: string; onDiscarded: () => void };

function getFailureText(errorCode: ErrorCode | null): string {
  return (errorCode && ERROR_CODE_TEXT[errorCode]) ?? ERROR_TEXT.unknown;
}

export function JobStep({ importId, onDiscarded }: JobStepProps): ReactElement {
  const { job, loadError, reloadJob, actions } = useImportJob(importId, onDiscarded);

  if (getApiError(loadError)?.code === 'not_found') {
    return (
      <Screen title={TEXT.title}>
        <EmptyState
          title={TEXT.failure.missingTitle}
          text={TEXT.failure.missingText}
          actionLabel={TEXT.chooseAnother}
          onAction={onDiscarded}
        />
      </Screen>
    );
  }
  if (!job) {
    return (
      <Screen title={TEXT.title}>
        <OfflineBanner />
        {loadError ? (
          <EmptyState
            pose="sleeping"
            title={TEXT.failure.loadTitle}
            text={getErrorText(loadError)}
            actionLabel={TEXT.retry}
            onAction={reloadJob}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (job.status === 'processing') {
    return (
      <ProgressStep
        title={TEXT.progress.readTitle}
        openImport={job}
        isStale={loadError !== null}
        isCancelling={actions.isBusy}
        onCancel={actions.discardJob}
      />
    );
  }
  if (job.status === 'failed') {
    return (
      <FailureStep
        openImport={job}
        errorCode={job.errorCode}
        text={getFailureText(job.errorCode)}
        isBusy={actions.isBusy}
        onRetry={actions.retryJob}
        onDiscard={actions.discardJob}
      />
    );
  }
  return job.result ? (
    <SuccessStep importId={job.id} {...job.result} />
  ) : (
    <ReviewStep job={job} actions={actions} />
  );
}
