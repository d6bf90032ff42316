export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(
  path: string,
  color: string,
  width: number,
  opacity = 1
): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}
