interface ImageSize {
  width: number;
  height: number;
}

/** Scales a size down, keeping its aspect ratio, until its longer edge is at most `maxEdge`. */
export function limitImageSize({ width, height }: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
