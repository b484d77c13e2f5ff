import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.pageCount', {pageNumber: pageIndex + 1, pageCount})}
      className="flex-row justify-center gap-1.5 pb-5 pt-2">
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          className={`h-2 rounded-full bg-accent ${index === pageIndex ? 'w-[22px]' : 'w-2 opacity-35'}`}
        />
      ))}
    </View>
  );
}
