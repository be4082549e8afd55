import { type ImportUploads, ImportUploadsContext } from '@Contexts/ImportUploadsProvider';
import { use } from 'react';

export function useImportUploads(): ImportUploads {
  const importUploads = use(ImportUploadsContext);
  if (!importUploads)
    throw new Error('useImportUploads requires an ImportUploadsProvider ancestor.');
  return importUploads;
}
