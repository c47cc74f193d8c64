import type { PropsWithChildren } from 'react';
import { Column } from './Flex';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text size={13} weight={600} tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text size={13} tone="red" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size={13} tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
