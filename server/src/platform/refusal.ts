import {
  type ErrorCode,
  errors,
  type FieldProblem,
  fillMessage,
  problemMessage,
} from '@brakeline/contract';

/** An error that the caller is meant to see. Its status and wording come from the contract. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details?: object,
    options?: ErrorOptions,
  ) {
    const [status, message] = errors[code];
    super(fillMessage(message, details), options);
    this.status = status;
  }
}

const MOST_PROBLEMS_SHOWN = 50;

export function invalidInput(problems: FieldProblem[]): Refusal {
  const details = problems
    .slice(0, MOST_PROBLEMS_SHOWN)
    .map(problem => ({...problem, message: problemMessage(problem)}));
  const refusal = new Refusal('invalid_input', details);
  if (details[0]) refusal.message = `${details[0].field}: ${details[0].message}`;
  return refusal;
}

/** The one row of a look-up. A row that the caller may not read looks the same as none. */
export function found<Row>([row]: readonly Row[]): Row {
  if (!row) throw new Refusal('not_found');
  return row;
}
