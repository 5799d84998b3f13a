/** A picked file, read a piece at a time. A read past its end comes back short. */
export type ByteSource = { name: string; size: number; read: (offset: number, length: number) => Promise<Uint8Array> };

export function sourceOfBytes(name: string, bytes: Uint8Array): ByteSource {
  return { name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}
