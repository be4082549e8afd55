import type { Feature } from '../../dependencies.ts';
import { createImportJobs, deleteExpiredImports, resumeStalledImports } from './jobs.ts';
import { createImportsRouter } from './routes.ts';

export const importsFeature: Feature = {
  createPrivateRouter: createImportsRouter,
  createJobs: createImportJobs,
  jobGroups: { readImport: 'documents' },
  periodicJobs: [
    { name: 'deleteExpiredImports', cron: '29 * * * *', run: deleteExpiredImports },
    { name: 'resumeStalledImports', cron: '* * * * *', run: resumeStalledImports },
  ],
};
