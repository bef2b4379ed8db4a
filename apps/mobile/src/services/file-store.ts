import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';

const UTI_BY_MIME_TYPE = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, inside the cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export interface TextFile {
  name: string;
  mimeType: keyof typeof UTI_BY_MIME_TYPE;
  content: string;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileStore {
  /** Writes `file` and opens the share sheet for it. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Returns null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes cached thumbnails and the app's copies of shared and picked files. */
  deleteFiles: () => Promise<void>;
}

export const deviceFileStore: FileStore = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
  async pickFile() {
    // No type filter: messengers and drives often store JSON as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async deleteFiles() {
    await Image.clearDiskCache();
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
