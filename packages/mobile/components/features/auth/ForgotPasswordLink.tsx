export function ForgotPasswordLink(_props: { email: string }) {
  return null;
}
