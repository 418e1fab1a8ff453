// Stand-ins for expo-file-system, expo-print and expo-sharing that refuse what the real ones refuse.

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));
const folders = new Set<string>();

export const phone = {
  files: new Map<string, Uint8Array>(),
  isFull: false,
  /** What each share sheet was given. */
  shared: [] as { uri: string; content: string; options: object }[],
  /** Set to keep the next sheets open until it resolves. */
  sheetCloses: undefined as Promise<void> | undefined,
  reset() {
    phone.files.clear();
    folders.clear();
    Object.assign(phone, { isFull: false, shared: [], sheetCloses: undefined });
  },
};

export const textOf = (bytes: ArrayBuffer | Uint8Array) =>
  Buffer.from(new Uint8Array(bytes)).toString();
export const bytesOf = (text: string) => new Uint8Array(Buffer.from(text)).buffer;

class Directory {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    folders.add(this.uri);
  }
  delete() {
    folders.delete(this.uri);
    for (const uri of [...phone.files.keys()])
      if (uri.startsWith(this.uri)) phone.files.delete(uri);
  }
}

class File {
  uri: string;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  create({ overwrite } = {}) {
    if (!folders.has(parentOf(this.uri))) throw new Error('No such folder');
    if (this.exists && !overwrite) throw new Error('The file already exists');
    phone.files.set(this.uri, new Uint8Array());
  }
  write(content) {
    if (!(content instanceof Uint8Array)) throw new Error('Not a typed array');
    if (phone.isFull) throw new Error('No space left on device');
    phone.files.set(this.uri, content.slice());
  }
  async arrayBuffer() {
    return phone.files.get(this.uri).slice().buffer;
  }
  async move(destination: File, { overwrite } = {}) {
    await Promise.resolve();
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    phone.files.set(destination.uri, phone.files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file');
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};

let printed = 0;

/** The "PDF" holds the HTML, so that a test can read what was printed. */
export const print = {
  printToFileAsync: jest.fn(async ({ html }) => {
    const uri = `file:///cache/Print/${++printed}.pdf`;
    phone.files.set(uri, new Uint8Array(bytesOf(`%PDF ${html}`)));
    return { uri, numberOfPages: 1 };
  }),
};

let isSheetOpen = false;

export const sharing = {
  async shareAsync(uri: string, options: object) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    if (isSheetOpen) throw new Error('Another share request is being processed now');
    isSheetOpen = true;
    phone.shared.push({ uri, content: textOf(phone.files.get(uri)), options });
    await phone.sheetCloses;
    isSheetOpen = false;
  },
};
