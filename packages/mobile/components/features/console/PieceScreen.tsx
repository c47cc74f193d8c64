import type { UseQueryResult } from '@tanstack/react-query';
import {
  consoleEndpoints,
  marketEndpoints,
  nextBriefingEndpoints,
  type ConsoleEndpoints,
  type ContentKind,
  type Piece,
} from '@tidebell/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { Header, Screen } from '../../layout';
import { QueryView } from '../../shared';
import { EditorsOnly } from './EditorsOnly';
import { BriefingForm } from './forms/BriefingForm';
import { PostForm } from './forms/PostForm';
import { ReportForm } from './forms/ReportForm';
import { TopicForm } from './forms/TopicForm';
import { useRouteKind } from './useRouteKind';

type Form<Kind extends ContentKind> = ComponentType<{ piece?: Piece<Kind> }>;

const FORMS: { [Kind in ContentKind]: Form<Kind> } = {
  briefings: BriefingForm,
  topics: TopicForm,
  reports: ReportForm,
  posts: PostForm,
};

/** A form never starts from what an earlier visit fetched. */
const UNCACHED = { gcTime: 0 };

/** Holds on to a query's first answer, so that no refetch changes the ground under what is being typed. */
function FirstAnswer<Data>({ query, children }: { query: UseQueryResult<Data>; children(data: Data): ReactNode }) {
  const { t } = useTranslation('console');
  const kind = useRouteKind();
  const [first, setFirst] = useState(query.data);
  if (first !== undefined) return children(first);
  if (query.data !== undefined) setFirst(query.data);
  return (
    <Screen header={<Header title={t(`noun.${kind}`)} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function SavedPiece<Kind extends ContentKind>({ kind, id }: { kind: Kind; id: string }) {
  const endpoints: ConsoleEndpoints<Kind> = consoleEndpoints[kind];
  const PieceForm: Form<Kind> = FORMS[kind];
  const query = useApiQuery(endpoints.get, { params: { id } }, UNCACHED);
  return <FirstAnswer query={query}>{(piece) => <PieceForm piece={piece} />}</FirstAnswer>;
}

function NextBriefing() {
  const query = useApiQuery(nextBriefingEndpoints.get, {}, UNCACHED);
  return (
    <FirstAnswer query={query}>
      {({ draft, ...start }) => <BriefingForm piece={draft ?? undefined} start={start} />}
    </FirstAnswer>
  );
}

/** Waits for the server's clock, which dates the piece. */
function NewPiece({ kind }: { kind: ContentKind }) {
  const PieceForm = FORMS[kind];
  const query = useApiQuery(marketEndpoints.status, {}, { offline: true });
  return <FirstAnswer query={query}>{() => <PieceForm />}</FirstAnswer>;
}

export function PieceScreen() {
  const kind = useRouteKind();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const unsaved = kind === 'briefings' ? <NextBriefing /> : <NewPiece kind={kind} />;
  return <EditorsOnly>{id ? <SavedPiece key={id} kind={kind} id={id} /> : unsaved}</EditorsOnly>;
}
