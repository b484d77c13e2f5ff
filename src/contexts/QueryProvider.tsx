import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {getUserKey} from '../db/storageKeys';
import {subscribeQueryManagers} from '../lib/react-query/managers';
import {createPersistOptions} from '../lib/react-query/persistence';
import {createQueryClient} from '../lib/react-query/queryClient';
import {useServices} from './ServicesContext';

/** One user's query cache. Give it `key={uid}`, so that another user starts with an empty one. */
export function QueryProvider({uid, children}: {uid: string; children: ReactNode}): ReactElement {
  const {storage, connectivity} = useServices();
  const isMounted = useRef(false);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({
      storage,
      key: getUserKey(uid, 'queryCache'),
      isWritable: () => isMounted.current,
    }),
  );

  useLayoutEffect(() => subscribeQueryManagers(connectivity), [connectivity]);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      queryClient.clear();
    };
  }, [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
