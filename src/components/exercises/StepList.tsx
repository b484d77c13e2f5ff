import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';

export function StepList({steps}: {steps: readonly string[]}): ReactElement {
  return (
    <View role="list" className="gap-2.5">
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" className="flex-row items-start gap-2.5">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent-tint px-1">
            <Text variant="label" maxFontSizeMultiplier={1.3} color="accent">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </View>
  );
}
