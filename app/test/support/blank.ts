/** The plainest wire value that a contract schema accepts, so that fixtures name only what matters. */
export function blank(schema) {
  const {type, shape, entries} = schema.def;
  if (type === 'object') {
    return Object.fromEntries(Object.entries(shape).map(([name, field]) => [name, blank(field)]));
  }
  if (type === 'enum') return Object.values(entries)[0];
  return {string: '', number: 0, boolean: false, array: [], nullable: null, pipe: '0.00'}[type];
}
