import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {HealthPrompt} from '../../components/health/HealthPrompt';
import {ExperienceField, PersonalFields} from '../../components/profile/PersonalFields';
import {TrainingFields} from '../../components/profile/TrainingFields';
import {useProfileSetup} from '../../hooks/profile/useProfileSetup';
import {GoalChoiceField} from './components/GoalChoiceField';
import {SetupStep} from './components/SetupStep';

const Stack =
  createNativeStackNavigator<
    Record<'SetupPersonal' | 'SetupGoals' | 'SetupTraining' | 'SetupHealth', undefined>
  >();

export function ProfileSetupNavigator(): ReactElement {
  const {personalForm, goalsForm, trainingForm, saveProfile} = useProfileSetup();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SetupPersonal">
        {({navigation}) => (
          <SetupStep
            name="personal"
            onContinue={personalForm.handleSubmit(() => navigation.navigate('SetupGoals'))}>
            <PersonalFields control={personalForm.control} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupGoals">
        {({navigation}) => (
          <SetupStep
            name="goals"
            onContinue={goalsForm.handleSubmit(() => navigation.navigate('SetupTraining'))}>
            <GoalChoiceField control={goalsForm.control} />
            <ExperienceField control={personalForm.control} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupTraining">
        {({navigation}) => (
          <SetupStep
            name="training"
            onContinue={trainingForm.handleSubmit(() => navigation.navigate('SetupHealth'))}>
            <TrainingFields control={trainingForm.control} />
          </SetupStep>
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupHealth">{() => <HealthPrompt onDone={saveProfile} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
