import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { queryKeys } from '../../lib/query-client';
import { locationAccess } from '../../lib/recording/location-access';

/** Looks again whenever the user comes back, perhaps from the settings. */
export function useLocationBlocked() {
  const { data, refetch } = useQuery({
    queryKey: queryKeys.device('locationBlocked'),
    queryFn: locationAccess.isBlocked,
  });
  useFocusEffect(
    useCallback(() => {
      void refetch();
      const returns = AppState.addEventListener('change', () => void refetch());
      return () => returns.remove();
    }, [refetch]),
  );
  return { data, refetch };
}
