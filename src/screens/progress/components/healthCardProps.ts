import type {EntryType} from '../../../domain/health/entries';
import type {ChartRange} from '../../../domain/progress/chartPoints';
import type {HealthSample} from '../../../models/healthSample';

export interface HealthCardProps {
  /** They cover `range` and the recovery baseline before it. */
  samples: readonly HealthSample[];
  /** It ends today. */
  range: ChartRange;
  onOpenEntry(entryType: EntryType): void;
}
