/**
 * A file outside the app's storage: one the learner picked, or a fresh take.
 * It is only ever copied, since opening it can block while Android downloads it.
 */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Some Android providers do not say. */
  sizeBytes: number | null;
  /** A copy made for the app, which may move or delete it. Otherwise it is the learner's own. */
  isTemporary: boolean;
}

/** Reads parts of a file without holding the whole in memory. */
export interface OpenFile {
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
  close(): void;
}

/** The app's storage. Paths are relative, since iOS moves the folder on updates. */
export interface FileStore {
  /** Opens the system's file picker. Resolves to null if the learner cancels. */
  pick(): Promise<ExternalFile | null>;
  /** Moves a temporary file in, or copies any other. A failure leaves nothing at `path`. */
  importFile(
    file: ExternalFile,
    path: string,
    onProgress?: (copiedBytes: number) => void,
  ): Promise<void>;
  /** Deletes a temporary file, if it is still there, and leaves any other alone. Never rejects. */
  discard(file: ExternalFile): Promise<void>;

  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  open(path: string): Promise<OpenFile>;
  /** An address that the players can load. */
  uriOf(path: string): string;
  exists(path: string): Promise<boolean>;
  /** The names directly inside a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** The size of a file or of all that a folder holds; 0 if it is not there. */
  sizeOf(path: string): Promise<number>;
  /** Deletes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
