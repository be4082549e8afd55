export * from './confirmation.ts';
export * from './importBoard.ts';
export * from './importedRecords.ts';
export * from './importJob.ts';
export * from './moveImportedTask.ts';
export * from './review.ts';
