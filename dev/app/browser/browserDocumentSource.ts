import { compressPhoto } from '@Services/compressPhoto';
import type { DocumentFile, DocumentSource, DocumentSourceName } from '@Types/services';

type InputAttributes = { accept: string; multiple?: boolean; capture?: string };

/** Stands in for the phone's cache directory. */
const CACHE_NAME = 'documents';

/** A browser has no scanner, so scanning is a choice of several pictures. */
const INPUT_ATTRIBUTES: Record<DocumentSourceName, InputAttributes> = {
  pdf: { accept: 'application/pdf' },
  scanner: { accept: 'image/*', multiple: true },
  camera: { accept: 'image/*', capture: 'environment' },
  library: { accept: 'image/*', multiple: true },
};

function openFileInput(attributes: InputAttributes): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

/** A file input can return a file that is no picture. It is sent as it is, for the server to refuse. */
async function compressFile(file: File): Promise<Blob> {
  const fileUrl = URL.createObjectURL(file);
  try {
    return await (await fetch(await compressPhoto(fileUrl))).blob();
  } catch {
    return file;
  } finally {
    URL.revokeObjectURL(fileUrl);
  }
}

export function createBrowserDocumentSource(): DocumentSource {
  return {
    async getContent({ uri }) {
      const response = await caches.match(uri);
      if (!response) throw new Error(`The cache has no document at ${uri}.`);
      return response.blob();
    },
    async pickFiles(sourceName) {
      const documentFiles: DocumentFile[] = [];
      for (const file of await openFileInput(INPUT_ATTRIBUTES[sourceName])) {
        const content = sourceName === 'pdf' ? file : await compressFile(file);
        const imageUri = sourceName === 'pdf' ? undefined : URL.createObjectURL(content);
        const uri = `/documents/${crypto.randomUUID()}`;
        await (await caches.open(CACHE_NAME)).put(uri, new Response(content));
        documentFiles.push({
          name: file.name,
          byteCount: content.size,
          uri,
          type: content.type,
          imageUri,
        });
      }
      return documentFiles;
    },
  };
}
