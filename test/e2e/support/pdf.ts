/** The text of each page of a PDF, with one space wherever it has any white space. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
  const { extractText } = await import('unpdf');
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' ').trim());
}

export const pdfText = async (bytes: Uint8Array) => (await pdfPages(bytes)).join(' ');
