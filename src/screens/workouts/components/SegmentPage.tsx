import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useTabBarClearance} from '../../../components/TabScreen';

/** A scrolling page of cards that ends above the tab bar. */
export function SegmentPage({children}: {children: ReactNode}): ReactElement {
  const clearance = useTabBarClearance();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView ref={scrollRef} showsVerticalScrollIndicator={false}>
      <View className="gap-2.5" style={{paddingBottom: clearance}}>
        {children}
      </View>
    </ScrollView>
  );
}
