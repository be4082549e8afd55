import { use } from 'react';

import { type ImportUploads, ImportUploadsContext } from '../ImportUploadsProvider';

export function useImportUploads(): ImportUploads {
  const importUploads = use(ImportUploadsContext);
  if (!importUploads)
    throw new Error('useImportUploads requires an ImportUploadsProvider ancestor.');
  return importUploads;
}
