import {ERASED_NAME} from '@brakeline/contract';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Whatever holds no erased name stays the same object, so that its row is not drawn again. */
function renamed(value: unknown, name: string): unknown {
  if (value === ERASED_NAME) return name;
  if (typeof value !== 'object' || value === null) return value;
  const changes = Object.entries(value).flatMap(([key, part]) => {
    const worded = renamed(part, name);
    return worded === part ? [] : [[key, worded]];
  });
  if (changes.length === 0) return value;
  return Object.assign(Array.isArray(value) ? [...value] : {...value}, Object.fromEntries(changes));
}

/** A server's answer with every erased person named in the user's language. */
export function useWorded<Answer>(answer: Answer) {
  const name = useTranslation().t('users.erasedName');
  // Only a text is swapped for another, so the shape is the same.
  return useMemo(() => renamed(answer, name) as Answer, [answer, name]);
}
