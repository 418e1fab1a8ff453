import { pdfText } from '../../packages/api/test/support/pdf.ts';
import type { TestServer } from '../../packages/api/test/support/server.ts';

/** The latest mail to an address, with the text of the PDF that it carries. */
export async function lastMailTo(server: TestServer, address: string) {
  const mail = server.smtp.mailsTo(address).at(-1);
  const [{ filename, content }] = mail.attachments;
  return { ...mail, filename, pdf: content, printed: await pdfText(content) };
}
