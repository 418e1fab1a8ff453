import { File } from 'expo-file-system';
import { accountFolder } from '@/lib/account-files';
import type { PdfFiles } from './types';

export function createPdfFiles(profileId: string): PdfFiles {
  const fileNamed = (name: string): File => new File(accountFolder(profileId, 'kept'), name);
  return {
    read: async (documentId) => {
      const file = fileNamed(`${documentId}.pdf`);
      return file.exists ? file.arrayBuffer() : null;
    },
    write: async (documentId, pdf) => {
      // Moved into place once whole, so that a crash can't leave half a PDF to be shared.
      const partial = fileNamed(`${documentId}.part`);
      partial.create({ overwrite: true });
      partial.write(new Uint8Array(pdf));
      await partial.move(fileNamed(`${documentId}.pdf`), { overwrite: true });
    },
  };
}
