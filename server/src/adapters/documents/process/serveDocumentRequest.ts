import { DocumentRefusal } from '../documentRefusal.ts';
import type { DocumentFile } from '../identifyFiles.ts';
import type { OpenDocument } from '../types.ts';
import type { DocumentReply, DocumentRequest } from './messages.ts';

/** Imports on demand, so that a text PDF loads no OCR and a photo loads no PDF parser. */
async function openDocument(
  { kind, content }: DocumentFile,
  maxPixelCount: number,
): Promise<OpenDocument> {
  if (kind === 'photo') {
    const { openPhoto } = await import('../openPhoto.ts');
    return openPhoto(content, maxPixelCount);
  }
  const { openPdf } = await import('../pdf/openPdf.ts');
  return openPdf(content, maxPixelCount);
}

export async function* serveDocumentRequest({
  action,
  files,
  maxPixelCount,
  firstPageIndex,
}: DocumentRequest): AsyncGenerator<DocumentReply> {
  try {
    const documents: OpenDocument[] = [];
    for (const file of files) documents.push(await openDocument(file, maxPixelCount));
    const pageCount = documents.reduce((sum, document) => sum + document.pageCount, 0);
    yield { type: 'opened', pageCount };
    if (action === 'inspect') return;

    const pages = documents.flatMap((document) =>
      Array.from({ length: document.pageCount }, (_, pageIndex) => ({ document, pageIndex })),
    );
    for (const { document, pageIndex } of pages.slice(firstPageIndex)) {
      yield { type: 'page', page: await document.readPage(pageIndex) };
    }
  } catch (error) {
    yield error instanceof DocumentRefusal
      ? { type: 'refused', reason: error.reason, message: error.message }
      : { type: 'failed', cause: error };
  }
}
