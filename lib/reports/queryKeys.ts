export const reportKeys = {
  getOwnerKey: (ownerId: string) => ['reports', ownerId] as const,
  getPostedKey: (ownerId: string) => ['reports', ownerId, 'posted'] as const,
  getQueueKey: (ownerId: string) => ['reports', ownerId, 'queue'] as const,
};
