/** Returns text such as "1 hatch" or "1,250 hatches". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
