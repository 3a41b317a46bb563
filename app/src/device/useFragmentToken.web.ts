import {useEffect, useState} from 'react';

const readToken = () => new URLSearchParams(location.hash.slice(1)).get('token') ?? undefined;

/** The token in the address's fragment, which the navigation library doesn't read. */
export function useFragmentToken(): string | undefined {
  const [token, setToken] = useState(readToken);
  useEffect(() => {
    // A second link pasted into the same tab changes only the fragment, and loads no page.
    const update = () => setToken(current => readToken() ?? current);
    addEventListener('hashchange', update);
    return () => removeEventListener('hashchange', update);
  }, []);
  return token;
}
