import {
  buildGzipFile,
  buildTcxFile,
  buildZipFile,
} from '../../../../test/support/activity-fixtures';
import { MAX_FILE_BYTES } from '../limits';
import { decompressGzip, decompressZip } from './decompress';

const TCX_FILE = buildTcxFile();

describe('decompressGzip', () => {
  test('stops at maxByteCount although the trailer declares a smaller size', async () => {
    const { bytes } = buildGzipFile({ name: 'zeros', bytes: new Uint8Array(100_000) });

    await expect(decompressGzip(bytes.fill(0, -4), 99_999, {})).rejects.toMatchObject({
      code: 'limitExceeded',
    });
  });

  test('joins the members of a concatenated file', async () => {
    const { bytes } = buildGzipFile(TCX_FILE);

    const output = await decompressGzip(Uint8Array.from([...bytes, ...bytes]), MAX_FILE_BYTES, {});

    expect(output).toHaveLength(2 * TCX_FILE.bytes.length);
  });

  test('rejects a truncated stream', async () => {
    const bytes = buildGzipFile(TCX_FILE).bytes.subarray(0, -40);

    await expect(decompressGzip(bytes, MAX_FILE_BYTES, {})).rejects.toThrow('damaged');
  });

  test('rejects a header whose file name never ends', async () => {
    const bytes = new Uint8Array(MAX_FILE_BYTES).fill(0x61);
    bytes.set([0x1f, 0x8b, 8, 8]);

    await expect(decompressGzip(bytes, MAX_FILE_BYTES, {})).rejects.toThrow('damaged');
  });
});

describe('decompressZip', () => {
  test('stops at the limit although the directory declares a smaller size', async () => {
    const { bytes } = buildZipFile([{ name: 'zeros', bytes: new Uint8Array(MAX_FILE_BYTES + 1) }]);
    const view = new DataView(bytes.buffer);
    const directoryOffset = view.getUint32(bytes.length - 6, true);
    view.setUint32(directoryOffset + 24, 100, true);

    await expect(decompressZip(bytes, {})).rejects.toThrow('30 MB');
  });

  test('rejects a truncated archive', async () => {
    const bytes = buildZipFile([TCX_FILE]).bytes.subarray(0, -30);

    await expect(decompressZip(bytes, {})).rejects.toThrow('damaged');
  });
});
