export const NEW_CATCH_DRAFT_NAME = 'new-catch';

export function getCatchDraftName(catchId: string): string {
  return `catch-${catchId}`;
}
