import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Plus} from '../../components/icons';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabScreen} from '../../components/TabScreen';
import {useServices} from '../../contexts/ServicesContext';
import {useStableCallback} from '../../hooks/useStableCallback';
import type {TabParamList} from '../../navigation/types';
import {LibraryPage} from './components/LibraryPage';
import {MyWorkoutsPage} from './components/MyWorkoutsPage';
import {ProgramsPage} from './components/ProgramsPage';

const SEGMENTS = ['mine', 'library', 'programs'] as const;

export function WorkoutsScreen(): ReactElement {
  const {t} = useTranslation('workouts');
  const {Pager} = useServices();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Workouts'>>();
  const {segment = 'mine'} = useRoute<RouteProp<TabParamList, 'Workouts'>>().params ?? {};
  const selectSegment = useStableCallback((value: typeof segment | undefined) =>
    tabNavigation.setParams({segment: value}),
  );
  // The off-screen pages mount in an interruptible render after the first frame.
  const areAllPagesMounted = useDeferredValue(true, false);
  const mountedSegments: readonly string[] = areAllPagesMounted ? SEGMENTS : [segment];
  // Constant elements, so that a change of segment or focus renders none of the pages again.
  const pages = useMemo(
    () => ({
      mine: <MyWorkoutsPage onBrowseLibrary={() => selectSegment('library')} />,
      library: <LibraryPage />,
      programs: <ProgramsPage />,
    }),
    [selectSegment],
  );

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      actions={
        <Button
          label={t('new')}
          accessibilityLabel={t('newWorkout')}
          icon={Plus}
          variant="surface"
          size="pill"
          onPress={() => navigation.navigate('WorkoutEditor')}
        />
      }
      header={
        <SegmentedControl
          options={SEGMENTS.map(value => ({value, label: t(`segments.${value}`)}))}
          value={segment}
          onChange={selectSegment}
          accessibilityLabel={t('segments.label')}
        />
      }>
      {/* The negative margin and the padding of the pages put a gap between them during a swipe. */}
      <View className="-mx-2.5 flex-1">
        <Pager
          pageIndex={SEGMENTS.indexOf(segment)}
          onPageChange={index => selectSegment(SEGMENTS[index])}>
          {SEGMENTS.map(value => (
            <View key={value} className="flex-1 px-2.5">
              {mountedSegments.includes(value) && pages[value]}
            </View>
          ))}
        </Pager>
      </View>
    </TabScreen>
  );
}
