import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type TabParamList = {
  /** A new `requestedAt` resets the week strip to the current date. */
  Today: {requestedAt: number} | undefined;
  Workouts: {segment?: 'mine' | 'library' | 'programs'} | undefined;
  Progress: undefined;
  Coach: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: {date: string; taskId: string};
  GuidedWorkout: {date: string; groupId: string};
  WorkoutSummary: {date: string; groupId: string};
  History: undefined;
  ExerciseHistory: {exerciseId: string};
  ExerciseGuide: {exerciseId: string};
  CustomExerciseEditor: {exerciseId?: string; name?: string} | undefined;
  WorkoutEditor: {workoutId?: string} | undefined;
  RoutineDetail: {routineId: string};
  ProgramDetail: {programId: string};
  GenerateProgram: undefined;
  Paywall: undefined;
  Subscription: undefined;
  Learn: undefined;
  Article: {articleId: string};
  HealthConnection: undefined;
  HealthEntries: undefined;
  Account: undefined;
  ImportExport: undefined;
  EditProfile: undefined;
  TrainingSetup: undefined;
  WorkoutSettings: undefined;
  PastGoals: undefined;
  GoalEditor: {goalId?: string} | undefined;
  Reminders: undefined;
  Appearance: undefined;
  About: undefined;
  Licenses: undefined;
  LegalDocument: {document: 'privacy' | 'terms'};
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** Calls `require`, so that a screen's modules are evaluated when it first opens. */
export type ScreenLoader = () => ComponentType;

export interface StackRoute {
  name: keyof RootStackParamList;
  getComponent: ScreenLoader;
  options?: NativeStackNavigationOptions;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
