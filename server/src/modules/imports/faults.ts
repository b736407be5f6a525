import {
  type ErrorCode,
  errors,
  faultyCell,
  fillMessage,
  type ImportFault,
  type ProblemCode,
  problemMessages,
} from '@brakeline/contract';
import {Refusal} from '../../platform/refusal.ts';

const MOST_FAULTS_LISTED = 1000;

export type FaultCode = ProblemCode | ErrorCode;
export type Fault = Omit<ImportFault, 'code' | 'message'> & {code: FaultCode};

const isProblem = (code: FaultCode): code is ProblemCode => code in problemMessages;

function withMessage(fault: Fault): ImportFault {
  const {code, params} = fault;
  const cause = fillMessage(isProblem(code) ? problemMessages[code] : errors[code][1], params);
  const cell = faultyCell(fault);
  return {...fault, message: cell ? `${cell}: ${cause}` : cause};
}

export function faultyFile(faults: Fault[]): Refusal {
  const listed = faults.toSorted((one, other) => one.row - other.row);
  const rest = listed.splice(MOST_FAULTS_LISTED);
  if (rest[0]) listed.push({row: rest[0].row, code: 'more_faults', params: {more: rest.length}});
  return new Refusal('import_faulty', listed.map(withMessage));
}

/** A fault of the whole file is reported on its first row. */
export const unusableFile = (code: FaultCode, params?: Fault['params']) =>
  faultyFile([{row: 1, code, params}]);
