import FitParser from 'fit-file-parser';
import {
  FitMessageReaderError,
  readFitMessages,
  readFitUnsignedField,
  type FitRawMessage,
} from 'fit-file-parser/raw';

import { createDamagedFileError } from '../activity-file-error';

export type FitMessage = Pick<FitRawMessage, 'globalMessageNumber' | 'littleEndian' | 'fields'>;

const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const SIGNATURE = '.FIT';
const CHECKSUM_SIZE = 2;

export function hasFitHeader(bytes: Uint8Array): boolean {
  const signatureBytes = bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length);
  return (
    (bytes[0] === 12 || bytes[0] === 14) && String.fromCharCode(...signatureBytes) === SIGNATURE
  );
}

/** Splits chained FIT files, and ignores padding after the last. */
export function splitFitChain(bytes: Uint8Array): Uint8Array[] {
  const files: Uint8Array[] = [];
  let remainder = bytes;
  while (hasFitHeader(remainder)) {
    const view = new DataView(remainder.buffer, remainder.byteOffset);
    const fileSize = view.getUint8(0) + view.getUint32(DATA_SIZE_OFFSET, true) + CHECKSUM_SIZE;
    if (fileSize > remainder.length) throw createDamagedFileError('FIT');
    files.push(remainder.subarray(0, fileSize));
    remainder = remainder.subarray(fileSize);
  }
  return files;
}

/** The fast reader rejects compressed timestamps and early protocol versions, which are valid. */
async function readWithFullParser(
  bytes: Uint8Array,
  messageNumbers: readonly number[],
): Promise<FitMessage[]> {
  const parser = new FitParser({
    force: false,
    includeRawMessages: messageNumbers,
    rawMessagesOnly: true,
  });
  const { raw_messages: messages = [] } = await parser
    .parseAsync(new Uint8Array(bytes).buffer)
    .catch(() => Promise.reject(createDamagedFileError('FIT')));
  return messages.map((message) => ({
    globalMessageNumber: message.global_message_number,
    littleEndian: message.little_endian,
    fields: message.fields.map((field) => ({
      fieldNumber: field.field_definition_number,
      baseType: field.base_type,
      size: field.raw_value.length,
      bytes: Uint8Array.from(field.raw_value),
    })),
  }));
}

export async function readMessages(
  bytes: Uint8Array,
  messageNumbers: readonly number[],
): Promise<FitMessage[]> {
  try {
    return readFitMessages(bytes, { messageNumbers }).messages;
  } catch (error) {
    if (error instanceof FitMessageReaderError && error.code === 'invalid_crc') {
      throw createDamagedFileError('FIT');
    }
    return readWithFullParser(bytes, messageNumbers);
  }
}

/** Returns NaN when the field is absent, invalid, or not an unsigned integer. */
export function readUnsignedField(message: FitMessage | undefined, fieldNumber: number): number {
  const field = message?.fields.find((candidate) => candidate.fieldNumber === fieldNumber);
  if (!message || !field || (field.size !== 1 && field.size !== 2 && field.size !== 4)) return NaN;
  try {
    return readFitUnsignedField(field, field.baseType, field.size, message.littleEndian) ?? NaN;
  } catch {
    return NaN;
  }
}
