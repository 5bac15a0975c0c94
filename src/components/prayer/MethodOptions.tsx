import { useDeferredValue, useState, type ReactElement } from 'react';
import { getCustomaryMethod } from '../../domain/prayer/getCustomaryMethod';
import { METHOD_IDS } from '../../domain/prayer/methods';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useServices } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { ListCard } from '../ui/ListCard';
import { MethodRow } from './MethodRow';

/** More rows than a phone shows at once. The others mount after the first frame. */
const INITIAL_ROW_COUNT = 10;

/** Every method. The one in use and the one that is customary in the user's country come first. */
export function MethodOptions(): ReactElement {
  const { device } = useServices();
  const selectedId = useSetting('method');
  const countryCode = useActiveLocation()?.countryCode ?? device.getCountryCode();
  const customaryId = getCustomaryMethod(countryCode)?.method;
  // The order is fixed at mount, so that a row does not move when it is selected.
  const [methodIds] = useState(() => [
    ...new Set([selectedId, customaryId ?? selectedId, ...METHOD_IDS]),
  ]);
  const mountedIds = useDeferredValue(methodIds, methodIds.slice(0, INITIAL_ROW_COUNT));
  return (
    <ListCard role="radiogroup">
      {mountedIds.map(method => (
        <MethodRow
          key={method}
          method={method}
          isSelected={method === selectedId}
          customaryCountryCode={method === customaryId ? countryCode : null}
        />
      ))}
    </ListCard>
  );
}
