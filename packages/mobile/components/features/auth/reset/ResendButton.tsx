import { passwordResetEndpoints, RESET_CODE } from '@tidebell/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApi';
import { Button } from '../../../ui';

/** Waits as long as the server does, which would drop an earlier request without saying so. */
export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('profile');
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const { mutate, isPending } = useApiMutation(passwordResetEndpoints.sendCode, {
    onSuccess: () => setSentAt(Date.now()),
  });
  const seconds = RESET_CODE.resendSeconds - Math.floor(Math.max(0, now - sentAt) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('reset.resendIn', { seconds }) : t('reset.resend')}
      disabled={seconds > 0}
      loading={isPending}
      onPress={() => mutate({ body: { email } })}
    />
  );
}
