import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface OutgoingFile {
  /** With its extension, and without a path separator. */
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** Hands text and files to other apps. */
export interface Sharing {
  shareLink(link: { url: string; title: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  saveImageToGallery(file: OutgoingFile): Promise<'saved' | 'denied'>;
}

/** Replaces the previous outgoing file, which the receiving app can still be reading when the share sheet closes. */
function writeOutgoingFile({ name, bytes }: OutgoingFile): string {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  // Joining the name as a path segment would leave brackets unescaped, which Android's URI parser refuses.
  const file = new File(directory.uri + encodeURIComponent(name));
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const deviceSharing: Sharing = {
  async shareLink({ url, title }) {
    // Android ignores `url`, and iOS recognises a link in `message`.
    await Share.share({ message: url, title }, { subject: title });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  shareFile: async (file) => shareAsync(writeOutgoingFile(file), { mimeType: file.mimeType }),
  async saveImageToGallery(file) {
    // The module binds to native code when it is evaluated, so it is loaded on first use.
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(writeOutgoingFile(file));
    return 'saved';
  },
};
