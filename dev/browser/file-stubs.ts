import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SharedFile } from '../../src/dependencies';

export async function pickBrowserFiles({
  isMultiple,
}: {
  isMultiple: boolean;
}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false });
  return (assets ?? []).flatMap(({ file }) =>
    file
      ? {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      : [],
  );
}

export function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
