import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useRestAlertAccess} from '../../../hooks/session/useRestAlertAccess';
import {useRestTimer} from '../../../hooks/session/useRestTimer';

/** During a rest, asks for the permission that the background alert lacks. */
export const RestAlertHint = memo(function RestAlertHintView(): ReactElement | null {
  const {t} = useTranslation('session');
  const {period} = useRestTimer();
  const {missingPermission, requestPermission, dismissHint} = useRestAlertAccess();
  if (!period || !missingPermission) {
    return null;
  }
  return (
    <Card className="pb-2">
      <Text variant="bodySmall">{t(`rest.${missingPermission}`)}</Text>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Button label={t('rest.dismiss')} variant="neutral" size="small" onPress={dismissHint} />
        <Button label={t('rest.allow')} variant="tinted" size="small" onPress={requestPermission} />
      </View>
    </Card>
  );
});
