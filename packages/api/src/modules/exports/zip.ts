import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: AsyncIterable<string> | string | Buffer;
}

/** Takes the next entry only once the last is written, so memory follows the reader's pace. */
export function zip(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as PassThrough;
  const fail = (error: Error): void => void output.destroy(error);
  archive.on('error', fail);

  let writing = Readable.from([]);
  output.once('close', () => writing.destroy());

  // yazl keeps this callback for each entry until the end, so it must not close over any content.
  const handOver = (take: (error: null, stream: Readable) => void): void => take(null, writing);

  async function writeAll(): Promise<void> {
    for await (const { path, content } of entries) {
      if (output.destroyed) return;
      writing = Readable.from(content, { objectMode: false });
      // A PDF is compressed already.
      archive.addReadStreamLazy(path, { mtime, compress: !path.endsWith('.pdf') }, handOver);
      await finished(writing);
    }
    archive.end();
  }
  writeAll().catch(fail);
  return output;
}
