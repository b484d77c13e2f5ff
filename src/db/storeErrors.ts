import type {PartitionId} from './partitions';

export class CorruptPartitionError extends Error {
  constructor(partitionId: PartitionId) {
    super(`Partition ${partitionId} is corrupt and has not been restored from the server yet`);
    this.name = 'CorruptPartitionError';
  }
}
