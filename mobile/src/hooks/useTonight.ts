import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { tonightService } from '../services/tonight.service';
import { useOrigin } from './useOrigin';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function useTonight() {
  const origin = useOrigin();
  const query = useQuery({
    queryKey: ['tonight', origin.key],
    queryFn: async () => tonightService.count(await origin.resolve()),
    staleTime: 0,
    refetchInterval: useIsFocused() && 60_000,
  });
  useRefetchOnFocus(query);
  return query.data;
}
