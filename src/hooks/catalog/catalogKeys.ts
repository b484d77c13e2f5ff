import type {CatalogName} from '../../api/catalog';

export const catalogKeys = {
  all: ['catalog'] as const,
  collection: (name: CatalogName) => ['catalog', name] as const,
  programPlan: (programId: string) => ['catalog', 'programPlans', programId] as const,
};
