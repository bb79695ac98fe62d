import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile, SharedFile } from '../dependencies';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The copies that the iOS picker makes. On Android a picked file is the athlete's original. */
const pickedCopies: File[] = [];

function deleteExportDirectory(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export async function pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
  // No type filter: neither platform has a registered type for FIT or TCX. No copy to the
  // cache: Android makes it on the main thread, before any size can be checked.
  const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: false });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    if (Platform.OS === 'ios') pickedCopies.push(file);
    return { name, byteCount: file.size, readBytes: () => file.bytes() };
  });
}

/** The file stays until the next export, since the receiving app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  deleteExportDirectory();
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteCachedFiles(): Promise<void> {
  deleteExportDirectory();
  for (const file of pickedCopies.splice(0)) if (file.exists) file.delete();
  return Promise.resolve();
}
