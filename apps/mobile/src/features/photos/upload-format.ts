export const MAX_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.75;
