import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {Download} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useExercises} from '../../../hooks/catalog/useExercises';

const OTHER_APPS = ['strong', 'hevy', 'fitnotes'] as const;

export function ImportCard({onPickFile}: {onPickFile(): void}): ReactElement {
  const {t} = useTranslation(['importExport', 'common']);
  const {status, retry} = useExercises();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <GradientTile className="h-12 w-12 rounded-row">
          <Icon icon={Download} size={24} color="onFill" />
        </GradientTile>
        <Text variant="headline" role="heading" className="flex-1">
          {t('import.title')}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('import.message')}
      </Text>
      {(status === 'offline' || status === 'error') && (
        <Banner
          tone="warning"
          message={t('import.catalogMissing')}
          action={{label: t('common:actions.retry'), onPress: retry}}
        />
      )}
      <View className="-mb-1.5 gap-0.5">
        <Button
          label={t(status === 'loading' ? 'import.catalogLoading' : 'import.pick')}
          isLoading={status === 'loading'}
          isDisabled={status !== 'ready'}
          onPress={onPickFile}
        />
        <Button
          label={t('import.help')}
          variant="link"
          size="small"
          onPress={() => setIsHelpOpen(true)}
        />
      </View>
      <Sheet isOpen={isHelpOpen} title={t('import.helpTitle')} onClose={() => setIsHelpOpen(false)}>
        <View className="gap-[7px]">
          {OTHER_APPS.map(app => (
            <InsetRow
              key={app}
              title={t(`sourceApps.${app}`)}
              subtitle={t(`import.steps.${app}`)}
            />
          ))}
          <Text variant="secondary" className="p-1">
            {t('import.helpFooter')}
          </Text>
        </View>
      </Sheet>
    </Card>
  );
}
