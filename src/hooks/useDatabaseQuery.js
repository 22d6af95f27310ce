// A query over SQLite that runs again whenever one of its tables changes.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** `tableNames` lists the tables that `queryFn` reads. The other options are those of useQuery. */
export function useDatabaseQuery({ tableNames, ...options }) {
  const { database } = useServices();
  // An unmounted query misses changes, so gcTime 0 drops its result.
  const query = useQuery({ gcTime: 0, ...options });
  const { refetch } = query;
  const tableList = tableNames.join();

  useEffect(
    () => database.subscribe(tableList.split(','), refetch),
    [database, tableList, refetch],
  );
  return query;
}
