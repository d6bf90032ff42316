export const reportKeys = {
  getPostedKey: (ownerId: string) => ['reports', ownerId, 'posted'] as const,
  getQueueKey: (ownerId: string) => ['reports', ownerId, 'queue'] as const,
};
