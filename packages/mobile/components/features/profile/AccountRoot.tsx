import type { PropsWithChildren } from 'react';
import { CrashBoundary } from './crashes/CrashBoundary';
import { PlanWatch } from './plan/PlanWatch';

export function AccountRoot({ children }: PropsWithChildren) {
  return (
    <CrashBoundary>
      {children}
      <PlanWatch />
    </CrashBoundary>
  );
}
