export const deletionStatuses = ['open', 'done'] as const;
