import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {HeartPulse, MessageCircle, ShieldCheck, Upload} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {DAILY_MESSAGE_LIMIT, type EngineKind} from '../../../models/coach';

export function DisclaimerCard({
  engine,
  onAgree,
}: {
  engine: EngineKind;
  onAgree(): void;
}): ReactElement {
  const {t} = useTranslation('coach');
  const points = [
    {icon: HeartPulse, title: t('consent.medicalTitle'), text: t('consent.medical')},
    {
      icon: MessageCircle,
      title: t(`engine.name.${engine}`),
      text: t(`consent.engine.${engine}`, {limit: DAILY_MESSAGE_LIMIT}),
    },
    {icon: Upload, title: t('consent.sentTitle'), text: t(`consent.sent.${engine}`)},
    {icon: ShieldCheck, title: t('consent.privateTitle'), text: t('consent.private')},
  ];
  return (
    <ScrollView showsVerticalScrollIndicator={false} className="rounded-card">
      <Card title={t('consent.title')} className="gap-3.5">
        {points.map(({icon, title, text}) => (
          <View key={title} className="flex-row gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent-tint">
              <Icon icon={icon} size={20} color="accent" />
            </View>
            <View className="flex-1">
              <Text variant="rowTitle">{title}</Text>
              <Text variant="secondary">{text}</Text>
            </View>
          </View>
        ))}
        <Button label={t('consent.agree')} onPress={onAgree} />
      </Card>
    </ScrollView>
  );
}
