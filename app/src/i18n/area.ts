export type Phrase = [english: string, hindi: string];

export interface Phrases {
  [key: string]: Phrase | Phrases;
}

/** What a file in texts/ holds. Its export's name is the first part of each key. */
export interface Area<Errors = unknown> {
  texts: Phrases;
  /** The Hindi of the area's refusals. Their English is the contract's. */
  errors?: Record<keyof Errors, string>;
}
