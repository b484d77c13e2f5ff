import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getProfileTab: ScreenLoader = () => require('./ProfileScreen').ProfileScreen;

export const profileRoutes: StackRoute[] = [
  {name: 'EditProfile', getComponent: () => require('./EditProfileScreen').EditProfileScreen},
  {name: 'TrainingSetup', getComponent: () => require('./TrainingSetupScreen').TrainingSetupScreen},
  {
    name: 'WorkoutSettings',
    getComponent: () => require('./WorkoutSettingsScreen').WorkoutSettingsScreen,
  },
  {name: 'PastGoals', getComponent: () => require('./PastGoalsScreen').PastGoalsScreen},
  {name: 'GoalEditor', getComponent: () => require('./GoalEditorScreen').GoalEditorScreen},
  {name: 'Reminders', getComponent: () => require('./RemindersScreen').RemindersScreen},
  {name: 'Appearance', getComponent: () => require('./AppearanceScreen').AppearanceScreen},
  {name: 'About', getComponent: () => require('./AboutScreen').AboutScreen},
  {name: 'Licenses', getComponent: () => require('./LicensesScreen').LicensesScreen},
  {name: 'LegalDocument', getComponent: () => require('./LegalDocumentScreen').LegalDocumentScreen},
];
