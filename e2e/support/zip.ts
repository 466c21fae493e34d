const END_RECORD_SIGNATURE = Buffer.from([0x50, 0x4b, 0x05, 0x06]);
const ENTRY_HEADER_LENGTH = 46;

/** Reads the entry names from a ZIP file's central directory, which a truncated file lacks. */
export function listZipEntryNames(archive: Buffer) {
  const endOffset = archive.lastIndexOf(END_RECORD_SIGNATURE);
  if (endOffset < 0) throw new Error('archive has no end of central directory record');
  const names: string[] = [];
  let offset = archive.readUInt32LE(endOffset + 16);
  while (offset < endOffset) {
    const nameOffset = offset + ENTRY_HEADER_LENGTH;
    const nameEnd = nameOffset + archive.readUInt16LE(offset + 28);
    const extraLength = archive.readUInt16LE(offset + 30);
    const commentLength = archive.readUInt16LE(offset + 32);
    names.push(archive.toString('utf8', nameOffset, nameEnd));
    offset = nameEnd + extraLength + commentLength;
  }
  return names;
}
