import Slider from '@react-native-community/slider';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {RotateCcw, RotateCw} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {useAudioPlayer} from '../../../hooks/learn/AudioPlayerContext';
import {formatTimerSeconds} from '../../../i18n/formatTimerSeconds';
import type {Article} from '../../../models/article';
import {FLOATING_SHADOW} from '../../../themes/palettes';
import {useTheme} from '../../../themes/useTheme';
import {PlaybackCaption} from './PlaybackCaption';
import {PlayButton} from './PlayButton';

const SKIP_SECONDS = 15;

export function AudioControls({article}: {article: Article}): ReactElement {
  const {t} = useTranslation('learn');
  const player = useAudioPlayer();
  const {status, positionSeconds} = player.getPlayback(article);
  const seekTo = (seconds: number): void => player.seek(article, seconds);
  return (
    <Card padding="none" className="px-3.5 pb-2 pt-3" style={{boxShadow: FLOATING_SHADOW}}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
            {t('player.title')}
          </Text>
          <PlaybackCaption
            status={status}
            text={article.isComputerVoice ? t('player.computerVoice') : t('player.narrated')}
          />
        </View>
        <IconButton
          icon={RotateCcw}
          variant="plain"
          accessibilityLabel={t('player.skipBack', {seconds: SKIP_SECONDS})}
          onPress={() => seekTo(positionSeconds - SKIP_SECONDS)}
        />
        <PlayButton article={article} size={52} />
        <IconButton
          icon={RotateCw}
          variant="plain"
          accessibilityLabel={t('player.skipForward', {seconds: SKIP_SECONDS})}
          onPress={() => seekTo(positionSeconds + SKIP_SECONDS)}
        />
      </View>
      <Scrubber
        positionSeconds={positionSeconds}
        durationSeconds={article.audioSeconds}
        onSeek={seekTo}
      />
    </Card>
  );
}

interface ScrubberProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek(seconds: number): void;
}

function Scrubber({positionSeconds, durationSeconds, onSeek}: ScrubberProps): ReactElement {
  const {t} = useTranslation('learn');
  const {colors} = useTheme();
  // While the user drags, the thumb follows the finger instead of the playback.
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const shownSeconds = dragSeconds ?? positionSeconds;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatTimerSeconds(shownSeconds)}
      </Text>
      <Slider
        accessibilityLabel={t('player.position')}
        value={shownSeconds}
        maximumValue={durationSeconds}
        tapToSeek
        onSlidingStart={setDragSeconds}
        // A screen reader changes the value without a drag.
        onValueChange={seconds =>
          dragSeconds === null ? onSeek(seconds) : setDragSeconds(seconds)
        }
        onSlidingComplete={seconds => {
          onSeek(seconds);
          setDragSeconds(null);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatTimerSeconds(durationSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: 44},
  time: {fontVariant: ['tabular-nums']},
});
