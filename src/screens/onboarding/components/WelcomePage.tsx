import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {getDemoAssets} from '../../../assets/demos';
import {CheckMark} from '../../../components/Checkbox';
import {Flame, TrendingUp} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../themes/palettes';

export const WELCOME_PAGE_NAMES = ['tasks', 'targets', 'streak'] as const;
type PageName = (typeof WELCOME_PAGE_NAMES)[number];

const EXERCISE_IDS: Record<PageName, string> = {
  tasks: 'kettlebell_swing',
  targets: 'back_squat',
  streak: 'push_up',
};
const MAX_CIRCLE_SIZE = 290;
const MIN_CIRCLE_SIZE = 140;
/** The height of everything on the welcome screen except the circle. */
const SURROUNDING_HEIGHT = 440;
/** The sample task is part of the picture, so its text does not grow. */
const PICTURE_TEXT = {maxFontSizeMultiplier: 1};

export function WelcomePage({name, isActive}: {name: PageName; isActive: boolean}): ReactElement {
  const {t} = useTranslation('onboarding');
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const circleSize = Math.min(
    MAX_CIRCLE_SIZE,
    Math.max(MIN_CIRCLE_SIZE, height - SURROUNDING_HEIGHT),
  );
  return (
    <ScrollView
      aria-hidden={!isActive}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow items-center justify-center px-5 py-2">
      <View aria-hidden className="w-full items-center">
        <View
          className="items-center justify-center rounded-full bg-surface/70"
          style={{width: circleSize, height: circleSize}}>
          <Image
            source={getDemoAssets(EXERCISE_IDS[name])?.animation}
            contentFit="contain"
            autoplay={!isMotionReduced}
            style={styles.demo}
          />
        </View>
        <View
          className="-mt-[10%] w-11/12 max-w-[300px] flex-row items-center gap-2 rounded-card bg-surface px-3.5 py-2.5"
          style={styles.taskCard}>
          <View className="flex-1">
            <Text variant="rowTitle" {...PICTURE_TEXT}>
              {t(`welcome.${name}.exercise`)}
            </Text>
            <Text variant="secondary" {...PICTURE_TEXT}>
              {t(`welcome.${name}.target`)}
            </Text>
          </View>
          {name === 'targets' && (
            <Tag
              {...PICTURE_TEXT}
              tone="success"
              icon={TrendingUp}
              label={t('welcome.targets.tag')}
            />
          )}
          {name === 'streak' && (
            <Tag {...PICTURE_TEXT} tone="warning" icon={Flame} label={t('welcome.streak.tag')} />
          )}
          <CheckMark isChecked={isActive} />
        </View>
      </View>
      <Text variant="title" role="heading" className="mt-[7%] text-center">
        {t(`welcome.${name}.title`)}
      </Text>
      <Text className="mt-2 max-w-xs text-center">{t(`welcome.${name}.message`)}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  demo: {width: '78%', height: '76%', marginBottom: '10%'},
  taskCard: {boxShadow: FLOATING_SHADOW, transform: [{rotate: '-2deg'}]},
});
