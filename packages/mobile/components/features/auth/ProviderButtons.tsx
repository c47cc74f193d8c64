import { useMutation } from '@tanstack/react-query';
import { identityEndpoints, type IdentityProvider, type ProviderClient } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';
import { api } from '../../../lib/api';
import { adoptSession } from '../../../lib/session';
import { ports } from '../../../ports';
import { ApiFailure } from '../../../ports/api.port';
import { PROVIDER_MARKS } from '../../../theme/provider-marks';
import { Button, Column, showFailure, showToast } from '../../ui';
import { useSignInMethods } from './useSignInMethods';

const markOf = (provider: IdentityProvider) =>
  function ProviderMark({ color, size }: { color: string; size: number }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {PROVIDER_MARKS[provider].map(({ d, fill = color }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    );
  };

const MARKS = { apple: markOf('apple'), google: markOf('google') };

async function signInWith(client: ProviderClient): Promise<void> {
  const body = await ports().identity.prove(client);
  if (body) await adoptSession(await api.call(identityEndpoints.signIn, { body }));
}

export function ProviderButtons() {
  const { t } = useTranslation('profile');
  const clients = useSignInMethods()?.providers ?? [];
  const { mutate, isPending, variables } = useMutation({
    mutationFn: signInWith,
    onError(error) {
      if (error instanceof ApiFailure) return showFailure(error);
      ports().crashReports.report(error);
      showToast({ tone: 'red', message: t('providers.failed') });
    },
  });
  if (clients.length === 0) return null;

  return (
    <Column gap="sm">
      {clients.map((client) => (
        <Button
          key={client.provider}
          variant="outline"
          icon={MARKS[client.provider]}
          label={t(`providers.${client.provider}`)}
          loading={isPending && variables.provider === client.provider}
          disabled={isPending && variables.provider !== client.provider}
          onPress={() => mutate(client)}
        />
      ))}
    </Column>
  );
}
