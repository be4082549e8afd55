import { useImportUploads } from '@Features/Imports/hooks/useImportUploads';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { JobStep } from './Components/JobStep';
import { SourceStep } from './Components/SourceStep';
import { UploadStep } from './Components/UploadStep';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const importId = route.params?.importId;
  const upload = useImportUploads().uploads.find(({ id }) => id === importId);
  const showImport = (id: string): void => navigation.setParams({ importId: id });
  const showSources = (): void => navigation.setParams({ importId: undefined });

  if (!importId) return <SourceStep onUploadStarted={showImport} />;
  if (upload) return <UploadStep upload={upload} onDiscarded={showSources} />;
  return <JobStep key={importId} importId={importId} onDiscarded={showSources} />;
}
