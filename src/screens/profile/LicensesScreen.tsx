import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import licenses from '../../assets/licenses.json';
import {Card} from '../../components/Card';
import {InsetRow} from '../../components/InsetRow';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation('profile');
  const [openPackage, setOpenPackage] = useState<(typeof licenses.packages)[number] | null>(null);
  return (
    <Screen title={t('about.licenses')}>
      <Card className="gap-[7px]">
        <Text variant="bodySmall" className="pb-1.5">
          {t('about.licensesIntro')}
        </Text>
        {licenses.packages.map(entry => (
          <InsetRow
            key={entry.name}
            title={entry.name}
            subtitle={entry.license}
            hasChevron
            onPress={() => setOpenPackage(entry)}
          />
        ))}
      </Card>
      {openPackage && (
        <Sheet isOpen title={openPackage.name} onClose={() => setOpenPackage(null)}>
          {openPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="secondary">
              {licenses.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
