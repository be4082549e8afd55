import type { FileShare } from '@Types/services';

/** Downloads the file in place of the system share sheet. */
export function createBrowserFileShare(): FileShare {
  const objectUrls: string[] = [];
  return {
    shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
      return Promise.resolve();
    },
    deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
