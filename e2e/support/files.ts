import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

export interface UploadedFile {
  name: string;
  content: string | Buffer;
}

/** Presses `buttonName`, and answers the file picker that it opens. */
export async function chooseFiles(page: Page, buttonName: string, files: UploadedFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Makes a backup from Settings, and returns its file. */
export async function downloadBackup(page: Page): Promise<UploadedFile> {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  const download = await downloadEvent;
  await pressButton(page, 'Yes, saved');
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), content: Buffer.concat(chunks) };
}
