import { IMPORT_TEXT as TEXT } from '@Constants/Text/imports';
import { useImportUploads } from '@Features/Imports/hooks/useImportUploads';
import { deleteImport } from '@Features/Imports/importApi';
import type { ImportUpload } from '@Features/Imports/ImportUploadsProvider';
import { useApiClient } from '@Hooks/useApiClient';
import { getApiError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';

import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';

type UploadStepProps = { upload: ImportUpload; onDiscarded: () => void };

export function UploadStep({ upload, onDiscarded }: UploadStepProps): ReactElement {
  const api = useApiClient();
  const { startUpload, removeUpload } = useImportUploads();

  function discardUpload(): void {
    onDiscarded();
    removeUpload(upload.id);
    // The server may have the whole upload. If this request fails, Life lists the job.
    if (!getApiError(upload.error)) deleteImport(api, upload.id).catch(() => undefined);
  }

  if (!upload.error) {
    return (
      <ProgressStep
        title={TEXT.progress.uploadTitle}
        openImport={upload}
        onCancel={discardUpload}
      />
    );
  }
  const errorCode = getApiError(upload.error)?.code;
  return (
    <FailureStep
      openImport={upload}
      errorCode={errorCode}
      text={errorCode === 'payload_too_large' ? TEXT.failure.tooLarge : getErrorText(upload.error)}
      onRetry={() => startUpload(upload)}
      onDiscard={discardUpload}
    />
  );
}
