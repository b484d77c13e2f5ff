import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {X} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {useAudioPlayer} from '../../../hooks/learn/AudioPlayerContext';
import {formatTimerSeconds} from '../../../i18n/formatTimerSeconds';
import type {RootStackParamList} from '../../../navigation/types';
import {FLOATING_SHADOW} from '../../../themes/palettes';
import {PlaybackCaption} from './PlaybackCaption';
import {PlayButton} from './PlayButton';

/** The docked bar for the loaded audio, on every screen except that article's own. */
export function MiniPlayer(): ReactElement | null {
  const {t} = useTranslation('learn');
  const navigation = useNavigation();
  const route = useRoute<
    RouteProp<RootStackParamList, 'Article'> | RouteProp<RootStackParamList, 'Tabs'>
  >();
  const {loadedArticle: article, getPlayback, stop} = useAudioPlayer();
  if (!article || (route.name === 'Article' && route.params.articleId === article.id)) {
    return null;
  }
  const {status, positionSeconds} = getPlayback(article);
  return (
    <Card
      padding="none"
      className="flex-row items-center gap-2.5 border border-border p-1.5"
      style={{boxShadow: FLOATING_SHADOW}}>
      <PlayButton article={article} size={44} />
      <Pressable
        role="button"
        aria-label={t('player.open', {title: article.title})}
        onPress={() => navigation.navigate('Article', {articleId: article.id})}
        className="min-h-11 flex-1 justify-center active:opacity-60">
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {article.title}
        </Text>
        <PlaybackCaption
          status={status}
          text={t('player.progress', {
            position: formatTimerSeconds(positionSeconds),
            duration: formatTimerSeconds(article.audioSeconds),
          })}
        />
      </Pressable>
      <IconButton icon={X} variant="plain" accessibilityLabel={t('player.stop')} onPress={stop} />
    </Card>
  );
}
