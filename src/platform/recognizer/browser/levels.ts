/** The level below which a share of the pixels lies. */
export function percentile(pixels: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) {
    const level = pixels[at] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let rest = share * pixels.length;
  return counts.findIndex((count) => (rest -= count) <= 0);
}
