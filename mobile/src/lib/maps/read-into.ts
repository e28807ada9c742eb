/**
 * Takes over `buffer`, and returns it with as much of the stream as fits. A browser lets hundreds of megabytes
 * of used buffers pile up before it frees them, so whatever passes through in bulk shares one.
 */
export async function readInto(buffer: ArrayBuffer, stream: ReadableStream<Uint8Array>) {
  const reader = stream.getReader({ mode: 'byob' });
  let filled = 0;
  while (filled < buffer.byteLength) {
    const { value, done } = await reader.read(new Uint8Array(buffer, filled));
    buffer = value!.buffer;
    filled += value!.length;
    if (done) break;
  }
  await reader.cancel();
  return new Uint8Array(buffer, 0, filled);
}
