import { useEffect, useState } from 'react';
import type { CityMatch } from '../../domain/location/types';
import { useServices } from '../../hooks/useRuntime';

/** The matches of the latest query that has been answered; null before any, or for a blank one. */
export function useCitySearch(query: string): CityMatch[] | null {
  const { geocoder } = useServices();
  const [matches, setMatches] = useState<CityMatch[] | null>(null);
  useEffect(() => {
    let isLatest = true;
    geocoder.search(query).then(result => {
      if (isLatest) {
        setMatches(query.trim() === '' ? null : result);
      }
    });
    return () => {
      isLatest = false;
    };
  }, [geocoder, query]);
  return matches;
}
