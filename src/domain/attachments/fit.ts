export interface Box {
  width: number;
  height: number;
}

/** The largest size in whole pixels that has the picture's shape and lies within the box. It never enlarges. */
export function fitWithin(picture: Box, box: Box): Box {
  const scale = Math.min(1, box.width / picture.width, box.height / picture.height);
  const scaled = (px: number) => Math.max(1, Math.round(px * scale));
  return { width: scaled(picture.width), height: scaled(picture.height) };
}
