import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {
  ArrowDownUp,
  Bell,
  BookOpen,
  CalendarCheck,
  CalendarDays,
  HeartPulse,
  Info,
  Palette,
  ShieldCheck,
  Sparkles,
  Timer,
} from '../../../components/icons';
import {SettingsRow} from '../../../components/SettingsRow';
import {useSettingValues} from '../useSettingValues';

export function SettingsCards(): ReactElement {
  const {t} = useTranslation('profile');
  const {navigate} = useNavigation();
  const values = useSettingValues();
  return (
    <>
      <Card padding="list">
        <SettingsRow
          icon={CalendarCheck}
          label={t('training.title')}
          value={values.training}
          onPress={() => navigate('TrainingSetup')}
        />
        <SettingsRow
          icon={Bell}
          label={t('reminders.title')}
          value={values.reminders}
          onPress={() => navigate('Reminders')}
        />
        <SettingsRow
          icon={Timer}
          label={t('workoutSettings.title')}
          onPress={() => navigate('WorkoutSettings')}
        />
        <SettingsRow
          icon={HeartPulse}
          label={t('rows.health')}
          value={values.health}
          onPress={() => navigate('HealthConnection')}
        />
        <SettingsRow
          icon={Sparkles}
          label={t('rows.subscription')}
          value={values.subscription}
          onPress={() => navigate('Subscription')}
        />
        <SettingsRow
          icon={Palette}
          label={t('appearance.title')}
          value={values.appearance}
          onPress={() => navigate('Appearance')}
        />
      </Card>
      <Card padding="list">
        <SettingsRow
          icon={CalendarDays}
          label={t('rows.history')}
          onPress={() => navigate('History')}
        />
        <SettingsRow icon={BookOpen} label={t('rows.learn')} onPress={() => navigate('Learn')} />
        <SettingsRow
          icon={ArrowDownUp}
          label={t('rows.importExport')}
          onPress={() => navigate('ImportExport')}
        />
      </Card>
      <Card padding="list">
        <SettingsRow
          icon={ShieldCheck}
          label={t('rows.account')}
          onPress={() => navigate('Account')}
        />
        <SettingsRow icon={Info} label={t('about.title')} onPress={() => navigate('About')} />
      </Card>
    </>
  );
}
