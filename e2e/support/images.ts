import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

function buildChunk(type: string, data: Buffer) {
  const content = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(data.length);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return chunk;
}

/** Returns a gradient image in the shape that Playwright's file chooser takes. `byteCount` pads it. */
export function createPng({ name = 'photo.png', width = 320, height = 240, byteCount = 0 } = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const rows = Array.from({ length: height }, (_, y) => {
    const pixel = Buffer.from([140 + (110 * y) / height, 210, 245 - (70 * y) / height]);
    return Buffer.concat([Buffer.from([0]), Buffer.alloc(width * 3, pixel)]);
  });
  const image = Buffer.concat([
    PNG_SIGNATURE,
    buildChunk('IHDR', header),
    buildChunk('IDAT', deflateSync(Buffer.concat(rows))),
    buildChunk('IEND', Buffer.alloc(0)),
  ]);
  return {
    name,
    mimeType: 'image/png',
    buffer: Buffer.concat([image], Math.max(byteCount, image.length)),
  };
}
