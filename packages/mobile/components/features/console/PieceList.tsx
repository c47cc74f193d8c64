import { consoleEndpoints, type ContentKind, type Piece } from '@tidebell/shared';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { PagedList } from '../../shared';
import { Card, Column, EmptyState, Pill, Row, Text } from '../../ui';
import { useContentPages } from '../research/useContent';
import { usePieceState } from './usePieceState';

const STATE_TONES = { draft: 'amber', scheduled: 'blue', published: 'green', hidden: 'neutral' } as const;

function describe(piece: Piece, format: ReturnType<typeof useFormat>): [title: string, detail: string] {
  if ('body' in piece) return [`@${piece.authorHandle}`, `${format.time(piece.createdAt, 'dayTime')} · ${piece.body}`];
  const day = format.time(piece.date, 'date');
  if ('review' in piece) return [day, piece.outlook || piece.review];
  return [piece.title, [day, ...('sector' in piece ? [piece.sector] : [piece.symbol, piece.brokerName])].join(' · ')];
}

function PieceRow({ kind, piece }: { kind: ContentKind; piece: Piece }) {
  const { t } = useTranslation('console');
  const [title, detail] = describe(piece, useFormat());
  const state = usePieceState()(piece);
  return (
    <Card onPress={() => router.push({ pathname: '/console/[kind]', params: { kind, id: piece.id } })}>
      <Column gap="xs">
        <Row align="flex-start">
          <Column fill>
            <Text weight={600} numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <Pill tone={STATE_TONES[state]} label={t(`state.${state}`)} />
        </Row>
        <Text size={13} tone="secondary" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

export function PieceList({ kind }: { kind: ContentKind }) {
  const { t } = useTranslation('console');
  const query = useContentPages<Piece>(kind, consoleEndpoints[kind].list);
  return (
    <PagedList query={query} empty={<EmptyState icon={PenLine} title={t('empty')} hint={t('emptyHint')} />}>
      {(piece) => <PieceRow kind={kind} piece={piece} />}
    </PagedList>
  );
}
