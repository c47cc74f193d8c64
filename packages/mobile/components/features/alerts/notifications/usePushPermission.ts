import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../../lib/query-client';
import { ports } from '../../../../ports';

const queryKey = ['push-permission'];

/** The permission is read again each time the app comes to the front, which is how it returns from the settings. */
export function usePushPermission() {
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => ports().push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });

  return {
    permission,
    /** The system asks only once. After that, the answer is changed in its settings. */
    async enable(): Promise<void> {
      const { push } = ports();
      await (permission === 'undetermined' ? push.requestPermission() : push.openSettings());
      await queryClient.invalidateQueries({ queryKey });
    },
  };
}
