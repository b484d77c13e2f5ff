import {PortalProvider} from '@gorhom/portal';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

/** Renders open sheets above `children`. Sheets have the providers that are above this host. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="flex-1">
      <PortalProvider>{children}</PortalProvider>
    </View>
  );
}
