const TOKEN_PARAMETER = 'link';

/** Parts a link into its token and the rest, spelt one way however a browser has escaped it. */
export function splitLink(address: string): {path: string; token: string | null} {
  const [pathname, ...rest] = address.split('?');
  const query = new URLSearchParams(rest.join('?'));
  const token = query.get(TOKEN_PARAMETER);
  query.delete(TOKEN_PARAMETER);
  return {path: `${pathname}?${query}`, token};
}

export const joinLink = (path: string, token: string) =>
  `${path}${path.endsWith('?') ? '' : '&'}${TOKEN_PARAMETER}=${token}`;
