import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { SectionHeader } from '../../shared';
import { Card, Text } from '../../ui';

interface TitledCardProps {
  title: string;
  icon: LucideIcon;
  /** Says, below the content, how to read it. */
  caption?: string;
  testID?: string;
}

export function TitledCard({ title, icon, caption, testID, children }: PropsWithChildren<TitledCardProps>) {
  return (
    <Card testID={testID}>
      <SectionHeader flush title={title} icon={icon} />
      {children}
      {caption ? (
        <Text size={11} tone="secondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
