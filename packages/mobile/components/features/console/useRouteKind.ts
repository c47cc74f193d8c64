import { CONTENT_KINDS, type ContentKind } from '@tidebell/shared';
import { useLocalSearchParams } from 'expo-router';

export function useRouteKind(): ContentKind {
  const params = useLocalSearchParams();
  return CONTENT_KINDS.find((kind) => kind === params.kind) ?? 'briefings';
}
