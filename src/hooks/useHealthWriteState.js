// Whether the health store has a workout or a walk.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * Returns 'saved', 'saving', 'failed' or 'denied' for the write with `id`, or for all writes when
 * `id` is undefined. Returns null until the pending writes are read.
 */
export function useHealthWriteState(id) {
  const { healthWrites } = useServices();
  const failureById = useStore(healthWrites.store, (state) => state.failureById);
  const { data: pendingWrites } = useDatabaseQuery({
    tableNames: ['pending_health_writes'],
    queryKey: ['pendingHealthWrites', id],
    queryFn: healthWrites.listPendingWrites,
    select: (writes) => writes.filter((write) => id === undefined || write.id === id),
  });

  if (!pendingWrites) return null;
  if (pendingWrites.length === 0) return 'saved';
  return pendingWrites.map((write) => failureById[write.id]).find(Boolean) ?? 'saving';
}
