import { inLocale, RESET_CODE, type Bilingual, type Locale } from '@tidebell/shared';
import type { Mail } from '../../ports/account.port';

const SUBJECT: Bilingual = ['Your Tidebell password reset code', '你的潮鈴密碼重設驗證碼'];

/** Holds nothing that a user typed, as anyone can sign up under another's address. */
export function resetMail(to: string, code: string, locale: Locale): Mail {
  const paragraphs: Bilingual[] = [
    [`Your code is ${code}`, `你的驗證碼是 ${code}`],
    [
      `Enter it in Tidebell within ${RESET_CODE.minutes} minutes to set a new password. Do not share it with anyone.`,
      `請於 ${RESET_CODE.minutes} 分鐘內在潮鈴輸入，以設定新密碼。切勿向任何人透露。`,
    ],
    [
      'If you did not ask for it, ignore this message. Your password stays as it is.',
      '如你沒有要求重設密碼，請忽略此電郵，你的密碼不會改變。',
    ],
  ];
  const text = paragraphs.map((paragraph) => inLocale(paragraph, locale)).join('\n\n');
  return { to, subject: inLocale(SUBJECT, locale), text };
}
