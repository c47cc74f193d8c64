import { CONTENT_KINDS } from '@tidebell/shared';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../layout';
import { Button, Segmented } from '../../ui';
import { EditorsOnly } from './EditorsOnly';
import { PieceList } from './PieceList';
import { useRouteKind } from './useRouteKind';

export function ConsoleScreen() {
  const { t } = useTranslation('console');
  const kind = useRouteKind();
  const tabs = (
    <Segmented
      value={kind}
      onChange={(next) => router.setParams({ kind: next })}
      options={CONTENT_KINDS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
    />
  );
  const write = (
    <Button
      icon={PenLine}
      label={t(`new.${kind}`)}
      onPress={() => router.push({ pathname: '/console/[kind]', params: { kind } })}
    />
  );
  return (
    <EditorsOnly>
      <Screen scroll={false} header={<Header title={t('title')} />} toolbar={tabs} footer={write}>
        <PieceList key={kind} kind={kind} />
      </Screen>
    </EditorsOnly>
  );
}
