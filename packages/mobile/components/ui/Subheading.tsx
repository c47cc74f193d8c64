import { Text } from './Text';

/** Names a group of rows, or a part of a card. */
export function Subheading({ children }: { children: string }) {
  return (
    <Text size={13} weight={600} tone="secondary" role="heading">
      {children}
    </Text>
  );
}
