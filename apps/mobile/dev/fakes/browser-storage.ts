// The browser has no keychain and no share sheet for files.
import { getDocumentAsync } from 'expo-document-picker';

import type { FileStore } from '@/services/file-store';
import type { SecureStore } from '@/services/storage';

const SECURE_KEY_PREFIX = 'secure.';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => sessionStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => sessionStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => sessionStorage.removeItem(SECURE_KEY_PREFIX + key),
};

export function createBrowserFileStore(): FileStore {
  const objectUrls: string[] = [];
  return {
    async shareFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    async deleteFiles() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
