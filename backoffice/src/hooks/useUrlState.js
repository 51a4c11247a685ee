import { useSearchParams } from 'react-router';

/**
 * Keeps a page's state in the query string. `schema` gives each key a `.catch()` default, so an
 * edited URL cannot break the page. `updateState` removes the keys whose value is empty.
 */
export function useUrlState(schema) {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateState(changes) {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), ...changes });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: true },
    );
  }

  return [schema.parse(Object.fromEntries(searchParams)), updateState];
}
