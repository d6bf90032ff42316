export function getHatchDraftName(hatchId: string): string {
  return `hatch-${hatchId}`;
}
