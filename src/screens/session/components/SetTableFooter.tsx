import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Flame, Plus} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {getPlateLoad, getWarmupSets, isBarbellLift} from '../../../domain/session/barbell';
import {findNextRow, getRowWeightKg} from '../../../domain/session/setRows';
import type {SetLogger} from '../../../hooks/session/useSetLogger';
import {useProfile} from '../../../hooks/store/useProfile';
import type {Exercise} from '../../../models/exercise';
import {MAX_SETS} from '../../../models/target';

interface SetTableFooterProps {
  logger: SetLogger;
  exercise: Exercise | undefined;
}

/** The buttons that add sets, and the plates for the next set of a barbell lift. */
export function SetTableFooter({logger, exercise}: SetTableFooterProps): ReactElement {
  const {t} = useTranslation('session');
  const profile = useProfile();
  const {rows} = logger;
  const nextRow = findNextRow(rows);
  const weightKg =
    nextRow && isBarbellLift(exercise) ? getRowWeightKg(nextRow, profile.unit) : undefined;
  const plateLoad = weightKg === undefined ? undefined : getPlateLoad(weightKg, profile);
  const isBeforeFirstSet = rows.every(row => !row.isLogged && row.set.kind !== 'warmup');
  const warmupSets =
    weightKg !== undefined && isBeforeFirstSet ? getWarmupSets(weightKg, profile) : [];

  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="flex-row flex-wrap">
        <Button
          label={t('sets.add')}
          icon={Plus}
          variant="link"
          size="small"
          isDisabled={rows.length >= MAX_SETS}
          onPress={logger.addSet}
        />
        {warmupSets.length > 0 && (
          <Button
            label={t('sets.addWarmup')}
            accessibilityLabel={t('sets.addWarmupLabel')}
            icon={Flame}
            variant="link"
            size="small"
            onPress={() => logger.addWarmupSets(warmupSets)}
          />
        )}
      </View>
      {plateLoad && (
        <Text variant="secondary" className="px-2">
          {plateLoad.plates.length === 0
            ? t('plates.emptyBar')
            : t(plateLoad.isExact ? 'plates.eachSide' : 'plates.approximate', {
                plates: plateLoad.plates.join(' + '),
              })}
        </Text>
      )}
    </View>
  );
}
