// The celebration queue.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectVisibleCelebration } from '../services/celebrationService';

export function useVisibleCelebration() {
  return useStore(useServices().celebrations.store, selectVisibleCelebration);
}

/** Holds celebrations back while the calling component is mounted. */
export function useCelebrationSuspension() {
  const { celebrations } = useServices();
  useEffect(() => celebrations.suspendCelebrations(), [celebrations]);
}
