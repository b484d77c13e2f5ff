import {useEffect} from 'react';
import {subscribeToActivation} from '../../lib/foregroundState';
import {useHealthActions} from './useHealthActions';

/** Imports from the health store on mount and on each return to the foreground. Mount it once. */
export function useHealthRefresh(): void {
  const {refresh} = useHealthActions();
  useEffect(() => {
    function refreshSilently(): void {
      // `useHealthConnection` reports the failure, and the next foreground event retries.
      refresh().catch(() => {});
    }
    refreshSilently();
    return subscribeToActivation(refreshSilently);
  }, [refresh]);
}
