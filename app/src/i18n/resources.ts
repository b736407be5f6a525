import {
  errors,
  problemMessages,
  type ErrorCode,
  type Language,
  type ProblemCode,
} from '@brakeline/contract';
import type {Area, Phrase, Phrases} from './area';
import {hindiProblems} from './problems';
import * as areas from './texts';

type Areas = typeof areas;
type Worded<Tree> = {[Key in keyof Tree]: Tree[Key] extends Phrase ? string : Worded<Tree[Key]>};
type CodesOf<Some> = Some extends {errors: infer Errors} ? keyof Errors : never;

export type Translation = {[Name in keyof Areas]: Worded<Areas[Name]['texts']>} & {
  errors: Record<ErrorCode, string>;
  problems: Record<ProblemCode, string>;
};

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

function inLanguage(language: Language, node: Phrase | Phrases): string | object {
  if (!Array.isArray(node)) return mapValues(node, child => inLanguage(language, child));
  const [en, hi] = node;
  return {en, hi}[language];
}

const textsIn = (language: Language) =>
  mapValues(areas, (area: Area) => inLanguage(language, area.texts));

const hindiErrors: Record<CodesOf<Areas[keyof Areas]>, string> = Object.assign(
  {},
  ...Object.values(areas).map((area: Area) => area.errors),
);

export const resources = {
  en: {
    translation: {
      ...textsIn('en'),
      errors: mapValues(errors, ([, message]) => message),
      problems: problemMessages,
    },
  },
  hi: {
    translation: {
      ...textsIn('hi'),
      // A type error here names a refusal whose Hindi is missing from its area's file.
      errors: hindiErrors satisfies Record<ErrorCode, string>,
      problems: hindiProblems,
    },
  },
};
