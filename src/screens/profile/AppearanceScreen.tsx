import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useReportedWrite} from '../../hooks/store/useReportedWrite';
import {APPEARANCE_MODES} from '../../themes/appearance';
import {THEME_NAMES} from '../../themes/palettes';
import {useTheme} from '../../themes/useTheme';
import {ThemeSwatch} from './components/ThemeSwatch';

export function AppearanceScreen(): ReactElement {
  const {t} = useTranslation('profile');
  const {appearance, setAppearance} = useTheme();
  const reportWrite = useReportedWrite();
  return (
    <Screen title={t('appearance.title')}>
      <Card title={t('appearance.mode')} className="gap-2.5">
        <SegmentedControl
          background="inset"
          accessibilityLabel={t('appearance.mode')}
          options={APPEARANCE_MODES.map(value => ({value, label: t(`appearance.modes.${value}`)}))}
          value={appearance.mode}
          onChange={mode => reportWrite(setAppearance({...appearance, mode}))}
        />
      </Card>
      <Card title={t('appearance.theme')} className="gap-2.5">
        <View role="radiogroup" className="flex-row flex-wrap gap-[7px]">
          {THEME_NAMES.map(themeName => (
            <ThemeSwatch
              key={themeName}
              themeName={themeName}
              isSelected={themeName === appearance.themeName}
              onPress={() => reportWrite(setAppearance({...appearance, themeName}))}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
}
