import type { PropsWithChildren } from 'react';

export function AccountRoot({ children }: PropsWithChildren) {
  return children;
}
