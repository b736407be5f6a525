export const TAX_ID = '27AAPFU0939F1ZV';

/** A pending retailer of the salesman's. */
export function onboard(company, salesman, fields) {
  const number = ++company.count;
  return salesman.post('/users', {
    role: 'retailer',
    name: `Owner ${number}`,
    shopName: `New shop ${number}`,
    phone: String(9_700_000_000 + number),
    regionId: company.region.id,
    ...fields,
  });
}

export const decideAccount = (company, {id}, decision, reason) =>
  company.admin.post(`/approvals/accounts/${id}`, {decision, reason});

export const moveRetailers = (company, retailers, salesman) =>
  company.admin.post('/retailers/move', {
    retailerIds: retailers.map(({id}) => id),
    assignedSalesmanId: salesman.id,
  });
