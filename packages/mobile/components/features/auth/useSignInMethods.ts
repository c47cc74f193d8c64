import { identityEndpoints, type AppPlatform } from '@tidebell/shared';
import { Platform } from 'react-native';
import { useApiQuery } from '../../../hooks/useApi';

const RETRY_MS = 5000;
const platform = Platform.select<AppPlatform>({ ios: 'ios', android: 'android', default: 'web' });

/** What the server is set up for. Nothing else is offered. */
export const useSignInMethods = () =>
  useApiQuery(
    identityEndpoints.methods,
    { query: { platform } },
    { refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS },
  ).data;
