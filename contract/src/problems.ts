import type * as z from 'zod';

/** What can be wrong with one field. Schemas name these keys, and the app translates them. */
export const problemMessages = {
  required: 'Fill this in.',
  invalid: 'This value is not valid.',
  not_one_of: 'Choose one of: {{choices}}.',
  too_long: 'Use at most {{limit}} characters.',
  too_many: 'At most {{limit}} are allowed.',
  too_few: 'Add at least {{limit}}.',
  too_big: 'Enter {{limit}} or less.',
  too_small: 'Enter {{limit}} or more.',
  not_whole: 'Enter a whole number.',
  not_text: 'Send this as text, in quotes.',
  amount_invalid: 'Enter an amount such as 4,000 or 1,250.50.',
  amount_ambiguous: 'The comma is unclear. Use a point for paise, as in 13.75.',
  amount_too_precise: 'Use at most two digits after the point.',
  amount_not_positive: 'The amount must be more than zero.',
  amount_too_big: 'The amount can be at most ₹9,99,99,99,999.99.',
  rate_invalid: 'Enter a number such as 2 or 1.75.',
  phone_invalid: 'Enter a 10-digit mobile number.',
  email_invalid: 'Enter an e-mail address such as name@example.com.',
  identifier_invalid: 'Enter your 10-digit mobile number or your e-mail address.',
  sign_in_code_invalid: 'Enter the six digits.',
  tax_id_invalid: 'This is not a valid GSTIN. Check all 15 characters.',
  date_invalid: 'This is not a valid date.',
  ends_before_start: 'This cannot be before the start date.',
  due_before_bill: 'This cannot be before the bill date.',
  price_above_mrp: 'The unit price cannot be above the MRP.',
  part_repeated: 'A part is listed twice.',
  pack_code_invalid: 'Check what you typed. The code has 16 letters and digits.',
} as const;

export type ProblemCode = keyof typeof problemMessages;

export interface Problem {
  code: ProblemCode;
  params?: Record<string, string | number>;
}

/** Options for a zod check that fails with the given problem, shown beside `field` if named. */
export const failsWith = (code: ProblemCode, field?: string) => ({
  error: code,
  ...(field && {path: [field]}),
});

const isProblemCode = (message: string): message is ProblemCode => message in problemMessages;

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (isProblemCode(issue.message)) return {code: issue.message};
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return {code: 'required'};
      if (issue.expected === 'string') return {code: 'not_text'};
      return {code: ['int', 'number'].includes(issue.expected) ? 'not_whole' : 'invalid'};
    case 'invalid_value':
      if (issue.input === undefined) return {code: 'required'};
      return {code: 'not_one_of', params: {choices: issue.values.join(', ')}};
    case 'too_big': {
      const params = {limit: Number(issue.maximum)};
      if (issue.origin === 'string') return {code: 'too_long', params};
      return {code: issue.origin === 'array' ? 'too_many' : 'too_big', params};
    }
    case 'too_small': {
      const params = {limit: Number(issue.minimum)};
      if (issue.origin === 'string') return {code: 'required'};
      return {code: issue.origin === 'array' ? 'too_few' : 'too_small', params};
    }
    default:
      return {code: 'invalid'};
  }
}

export type FieldProblem = Problem & {field: string};
export type Checked<Value> =
  {value: Value; problems?: undefined} | {value?: undefined; problems: FieldProblem[]};

/** The one way that forms, requests and spreadsheet cells are validated. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  // Being ready to explain a problem makes a check several times slower, and most inputs have none.
  const quick = schema.safeParse(input);
  const result = quick.success ? quick : schema.safeParse(input, {reportInput: true});
  if (result.success) return {value: result.data};
  return {
    problems: result.error.issues.map(issue => ({
      field: issue.path.join('.'),
      ...problemOf(issue),
    })),
  };
}

/** Fills the `{{name}}` slots of an English message, as i18next does in the app. */
export const fillMessage = (message: string, params: object = {}) =>
  message.replace(/{{(\w+)}}/g, (_slot, name: string) => String(Reflect.get(params, name)));

export const problemMessage = ({code, params}: Problem) =>
  fillMessage(problemMessages[code], params);
