import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {HealthEntrySheet} from '../../../components/health/HealthEntrySheet';
import {Lock} from '../../../components/icons';
import {SettingsRow} from '../../../components/SettingsRow';
import {Tag} from '../../../components/Tag';
import {useBodyMetrics} from '../../../hooks/health/useBodyMetrics';
import {useHealthFormatters} from '../../../hooks/health/useHealthFormatters';

/** Weight and height. Their sheet saves to the device-only health store, not to the profile. */
export function BodyCard(): ReactElement {
  const {t} = useTranslation('profile');
  const {navigate} = useNavigation();
  const {weightKg, heightMeters, isLoading} = useBodyMetrics();
  const {formatHealthValue} = useHealthFormatters();
  const [entryType, setEntryType] = useState<'weight' | 'height' | null>(null);
  const missingText = isLoading ? undefined : t('edit.notSet');
  return (
    <Card
      title={t('edit.body')}
      action={<Tag icon={Lock} label={t('edit.deviceOnly')} className="shrink" />}
      padding="none"
      className="px-3.5 pb-1 pt-3.5">
      <SettingsRow
        label={t('edit.weight')}
        value={weightKg === undefined ? missingText : formatHealthValue('weight', weightKg)}
        onPress={() => setEntryType('weight')}
      />
      <SettingsRow
        label={t('edit.height')}
        value={heightMeters === undefined ? missingText : formatHealthValue('height', heightMeters)}
        onPress={() => setEntryType('height')}
      />
      <SettingsRow label={t('edit.entries')} onPress={() => navigate('HealthEntries')} />
      <HealthEntrySheet entryType={entryType} onClose={() => setEntryType(null)} />
    </Card>
  );
}
