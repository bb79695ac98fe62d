import type { Dependencies, PickedFile } from '../dependencies';

export type PickerDependencies = Pick<Dependencies, 'pickFiles' | 'deleteCachedFiles'>;

/**
 * Lets the athlete pick files, reads them, and deletes the picker's copies, which can hold GPS
 * tracks. Resolves to null when the picker is cancelled.
 */
export async function readPickedFiles<Result>(
  { pickFiles, deleteCachedFiles }: PickerDependencies,
  options: { isMultiple: boolean },
  readFiles: (files: [PickedFile, ...PickedFile[]]) => Promise<Result>,
): Promise<Result | null> {
  try {
    const [firstFile, ...otherFiles] = await pickFiles(options);
    return firstFile ? await readFiles([firstFile, ...otherFiles]) : null;
  } finally {
    try {
      await deleteCachedFiles();
    } catch {
      // The result is still valid. The next pick, or erasing all data, deletes the copies.
    }
  }
}
