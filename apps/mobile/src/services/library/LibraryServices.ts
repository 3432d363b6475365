import type { AudioFormatName, MediaAsset } from '@tactwell/core/library';

export interface PickedFile {
  name: string;
  /** In bytes, or 0 if the file's provider does not report it. */
  size: number;
  /** Copies the file to `path` in `FileStorage`. It can be called once. */
  copyTo(path: string): Promise<void>;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickAudioFiles(): Promise<PickedFile[]>;
  /** Deletes the copies that the system made of picked files. */
  deleteTemporaryCopies(): Promise<void>;
}

/** The app's private files. Paths are relative to app storage and excluded from cloud backups. */
export interface FileStorage {
  createDirectory(path: string): Promise<void>;
  /** Also deletes its contents. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  getSize(path: string): Promise<number>;
  /** The range must be non-empty and inside the file. The result may be shorter than `length`. */
  readBytes(path: string, position: number, length: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  hashFile(path: string): Promise<string>;
  /** Resolves a path to a URI that players and images accept. An absolute URI is unchanged. */
  resolveUri(pathOrUri: string): Promise<string>;
}

/** The songs that are already on the phone. It requires the `mediaLibrary` permission. */
export interface MediaLibrary {
  /** `restrictedCount` counts the songs left out because they are protected or not downloaded. */
  listAssets(): Promise<{ assets: MediaAsset[]; restrictedCount: number }>;
  /** The URI may fail to load if the asset has no artwork. */
  getArtworkUri(assetId: string): Promise<string | null>;
}

export interface LibraryServices {
  filePicker: FilePicker;
  fileStorage: FileStorage;
  mediaLibrary: MediaLibrary;
  playableFormats: readonly AudioFormatName[];
}
