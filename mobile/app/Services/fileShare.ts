import type { FileShare } from '@Types/services';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function createFileShare(): FileShare {
  return {
    async shareFile({ name, mimeType, text }) {
      // The file outlives the sheet, since an Android app may read it after the sheet has closed.
      const file = new File(getShareDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    deleteSharedFiles() {
      const directory = getShareDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
