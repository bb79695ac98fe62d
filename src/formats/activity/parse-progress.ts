import { ActivityFileError } from './activity-file-error';
import type { ParseOptions } from './parsed-activity';

export function throwIfAborted({ signal }: ParseOptions): void {
  if (signal?.aborted) throw new ActivityFileError('The import was cancelled.', 'aborted');
}

/** Waits for a macrotask: a resolved promise alone lets neither input nor rendering run. */
export async function yieldToEventLoop(options: ParseOptions, fraction?: number): Promise<void> {
  if (fraction !== undefined) options.onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(options);
}
