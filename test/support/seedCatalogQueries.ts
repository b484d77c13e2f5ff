import type {QueryClient} from '@tanstack/react-query';
import {badges, exercises, programs, routines} from '../../content';
import type {CatalogName} from '../../src/api/catalog';
import {catalogKeys} from '../../src/hooks/catalog/catalogKeys';
import {programSchema} from '../../src/models/program';

/** Caches the starter catalog and every program plan as if they had just been downloaded. */
export function seedCatalogQueries(queryClient: QueryClient): void {
  const collections: [CatalogName, readonly unknown[]][] = [
    ['exercises', exercises],
    ['routines', routines],
    ['programs', programs.map(program => programSchema.parse(program))],
    ['badges', badges],
  ];
  for (const [name, items] of collections) {
    const copy = {items, documentCount: items.length, downloadedAt: Date.now()};
    queryClient.setQueryData(catalogKeys.collection(name), copy);
  }
  for (const {id, blocks} of programs) {
    queryClient.setQueryData(catalogKeys.programPlan(id), {blocks});
  }
}
