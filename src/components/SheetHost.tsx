import {PortalProvider} from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {useRequiredContext} from '../contexts/useRequiredContext';

const TopSheetIdContext = createContext<string | undefined>(undefined);
const SetSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);
SetSheetIdsContext.displayName = 'SetSheetIdsContext';

/** Registers the calling sheet while it is mounted, and returns whether it is above all others. */
export function useIsTopSheet(): boolean {
  const id = useId();
  const setSheetIds = useRequiredContext(SetSheetIdsContext);
  useEffect(() => {
    setSheetIds(ids => [...ids, id]);
    return () => setSheetIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setSheetIds]);
  return useContext(TopSheetIdContext) === id;
}

/**
 * Renders open sheets above `children`, and hides what they cover from screen readers. Sheets have
 * the providers that are above this host.
 */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <TopSheetIdContext value={sheetIds.at(-1)}>
        <View className="flex-1">
          <PortalProvider>
            {/* Without `collapsable`, toggling `aria-hidden` would re-parent the native screens. */}
            <View collapsable={false} aria-hidden={sheetIds.length > 0} className="flex-1">
              {children}
            </View>
          </PortalProvider>
        </View>
      </TopSheetIdContext>
    </SetSheetIdsContext>
  );
}
