export type PdfStream = { dictionary?: string; data: string | Buffer };

export type PdfPage = {
  content: string | PdfStream;
  /** Entries of the page's dictionary. The page is Letter unless they hold a MediaBox. */
  dictionary?: string;
  /** The XObject that `/Image Do` paints. */
  image?: PdfStream;
  /** Entries added to the dictionary of /F1, which is Helvetica. /F2 is Helvetica-Bold. */
  font?: string;
};

/** Returns the operators that show `text` at 12 points. `y` is the baseline, from the bottom. */
export function showText(text: string, x: number, y: number): string {
  return `BT /F1 12 Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

export function createJpegImage(data: Buffer, width: number, height: number): PdfStream {
  const format = '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode';
  return { dictionary: `/Subtype /Image /Width ${width} /Height ${height} ${format}`, data };
}

export function createPdf(pages: readonly PdfPage[], trailerEntries = ''): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const addObject = (source: string): string => `${objects.push(source)} 0 R`;
  const addStream = ({ dictionary = '', data }: PdfStream): string =>
    addObject(
      `<< ${dictionary} /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`,
    );

  const pageReferences = pages.map(({ content, dictionary = '', image, font = '' }) => {
    const contents = addStream(typeof content === 'string' ? { data: content } : content);
    return addObject(`<< /Type /Page /Parent 2 0 R /Contents ${contents} ${dictionary} /Resources <<
      /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica ${font} >>
               /F2 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >> >>
      /XObject << ${image ? `/Image ${addStream(image)}` : ''} >> >> >>`);
  });
  objects[1] = `<< /Type /Pages /MediaBox [0 0 612 792] /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`;

  let body = '%PDF-1.7\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((source, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${source}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}
