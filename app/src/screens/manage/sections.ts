/** Each link is a screen, its label and its icon. */
export const sections = [
  {
    title: 'manage.sections.trade',
    tone: 'accent',
    links: [
      ['OrderList', 'orders.title', 'truck-outline'],
      ['PaymentList', 'payments.title', 'cash-multiple'],
      ['Dues', 'collections.dues', 'cash-clock'],
      ['CommissionList', 'commission.title', 'cash-check'],
    ],
  },
  {
    title: 'catalogue.title',
    tone: 'info',
    links: [
      ['Products', 'manage.products.title', 'disc'],
      ['Regions', 'manage.regions.title', 'map-marker-outline'],
    ],
  },
  {
    title: 'manage.sections.people',
    tone: 'success',
    links: [
      ['Users', 'users.title', 'account-group-outline'],
      ['MoveRetailers', 'users.move.title', 'account-switch-outline'],
      ['Targets', 'commission.targets.title', 'target'],
      ['CommissionRates', 'commission.rates.title', 'percent'],
    ],
  },
  {
    title: 'manage.sections.loyalty',
    tone: 'violet',
    links: [
      ['Batches', 'batches.title', 'qrcode'],
      ['ScanList', 'scans.list.title', 'qrcode-scan'],
      ['CounterfeitWatch', 'batches.watch.title', 'shield-search'],
      ['RewardRules', 'rewards.rules.title', 'star-cog-outline'],
      ['Incentives', 'rewards.incentives.title', 'gift-outline'],
    ],
  },
  {
    title: 'manage.sections.office',
    tone: 'warning',
    links: [
      ['Spreadsheets', 'imports.title', 'file-table-outline'],
      ['Campaigns', 'news.campaigns.title', 'image-multiple-outline'],
      ['AuditTrail', 'audit.title', 'history'],
      ['DeletionRequests', 'users.deletions.title', 'account-remove-outline'],
    ],
  },
] as const;
