import type { TrackVerdict } from '@tidebell/shared';
import { Column, IconTile, Row, Text } from '../../../ui';
import { VERDICT_LOOKS } from './verdict-looks';

interface VerdictProps {
  verdict: TrackVerdict;
  title: string;
  meaning: string;
}

export function Verdict({ verdict, title, meaning }: VerdictProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...VERDICT_LOOKS[verdict]} size={40} />
      <Column fill>
        <Text size={16} weight={700} testID="verdict">
          {title}
        </Text>
        <Text size={13} tone="secondary">
          {meaning}
        </Text>
      </Column>
    </Row>
  );
}
