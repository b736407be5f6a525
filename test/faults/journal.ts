import {Tally} from './tally.ts';

/**
 * What the users asked for and were told had happened. Of the server's answers it keeps only ids
 * and who won a race, so that the reference owes no figure to the server.
 */
export class Journal {
  /** These four come through the outbox, and are kept by `clientId`. */
  order = new Map();
  payment = new Map();
  scan = new Map();
  followUp = new Map();

  bills = [];
  returns = [];
  claims = [];
  batches = [];
  overLimit = new Set();
  refusals = new Tally();
  /** Where users were told two things that cannot both be true. */
  contradictions = [];

  all(kind) {
    return [...this[kind].values()];
  }

  /** A phone that dies after showing an outcome shows it again. */
  noteOutbox(user, {kind, input, answer, failure}) {
    if (failure) {
      this.refusals.add(failure.code);
      if (failure.code === 'scan_limit_reached') this.overLimit.add(user.id);
      return;
    }
    const {id, clientId, result} = answer;
    const record = this[kind].get(clientId) ?? {...input, by: user.id, reached: new Set()};
    this[kind].set(clientId, record);
    this.learn(record, {id, result});
  }

  /** Adds facts that, once told, can never be otherwise. */
  learn(record, facts) {
    for (const [name, value] of Object.entries(facts)) {
      record[name] ??= value;
      if (record[name] !== value)
        this.contradictions.push(`${record.id}: ${name} was ${record[name]}, then ${value}`);
    }
  }
}
