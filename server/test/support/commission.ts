/** A retailer whose new salesman has a rate of his own. */
export async function addRetailerAtRate(company, rate, fields) {
  const retailer = await company.addRetailer(fields);
  await company.admin.put('/commission-rates', {salesmanId: retailer.salesman.id, rate});
  return retailer;
}

export const deliver = (company, retailer, unitPrice, qty = 1) =>
  company.addOrder(retailer, {unitPrice, qty, status: 'delivered'});

export const moveOrder = (company, order, status, fields) =>
  company.admin.post(`/orders/${order.id}/status`, {status, carrier: 'Own van', ...fields});
