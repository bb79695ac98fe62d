import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, SharedFile } from '../dependencies';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies the files that it returns. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export async function pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
  // No type filter: neither platform has a registered type for FIT or TCX.
  const { assets } = await getDocumentAsync({ multiple: isMultiple });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, byteCount: file.size, readBytes: () => file.bytes() };
  });
}

/** The file stays until the next export, since the receiving app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteCachedFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  return Promise.resolve();
}
