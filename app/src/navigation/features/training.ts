import type { TrainingModule } from '@/hooks/training/useTraining';
import { EditModuleScreen } from '@/screens/training/EditModuleScreen';
import { LearnScreen } from '@/screens/training/LearnScreen';
import { ManageTrainingScreen } from '@/screens/training/ManageTrainingScreen';
import { TrainingModuleScreen } from '@/screens/training/TrainingModuleScreen';
import { TrainingScreen } from '@/screens/training/TrainingScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    EditModule: { module?: TrainingModule };
    ManageTraining: undefined;
    Training: { propertyId: string };
    TrainingModule: { moduleId: string };
  }
}

export const trainingRoutes: FeatureRoutes = {
  tabs: { Learn: { component: LearnScreen } },
  screens: {
    EditModule: EditModuleScreen,
    ManageTraining: ManageTrainingScreen,
    Training: TrainingScreen,
    TrainingModule: TrainingModuleScreen,
  },
};
