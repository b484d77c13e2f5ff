import type {CatalogName} from '../../api/catalog';

export const catalogKeys = {
  collection: (name: CatalogName) => ['catalog', name] as const,
  programPlan: (programId: string) => ['catalog', 'programPlans', programId] as const,
};
