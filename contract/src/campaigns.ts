export const campaignStatuses = ['draft', 'pending', 'approved', 'rejected'] as const;
