import { strategyEndpoints, type Strategy } from '@tidebell/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { themedStyles } from '../../../theme';
import { QueryView, SectionHeader, SkeletonRows } from '../../shared';
import { ListCard, MenuRow, Row, Skeleton, Text, Touchable } from '../../ui';
import { TrackRecordLine } from '../diagnosis/track-record';
import { openBuilder, openResults } from './links';

/** The server keeps the last record, so the list asks only for those that were never worked out. */
function RecordLine({ id, trackRecord }: Strategy) {
  const { t } = useTranslation('screens');
  const fresh = useApiQuery(strategyEndpoints.trackRecord, { params: { id } }, { enabled: !trackRecord });
  if (fresh.isFetching && !trackRecord) return <Skeleton width={180} height={20} />;
  const record = fresh.data ?? trackRecord;
  if (record) return <TrackRecordLine record={record} />;
  return (
    <Text size={13} tone="secondary">
      {t('saved.noRecord')}
    </Text>
  );
}

function StrategyRow(strategy: Strategy) {
  const { t } = useTranslation(['screens', 'common']);
  const styles = useStyles();
  return (
    <Touchable testID="strategy" onPress={() => openResults(strategy.id)} style={styles.row}>
      <Row wrap gap="xs">
        <Text weight={600} numberOfLines={2} style={styles.name}>
          {strategy.name}
        </Text>
        <Text size={11} tone="secondary">
          {t(`common:market.${strategy.market}`)} · {t(`builder.types.${strategy.type}`)}
        </Text>
      </Row>
      <RecordLine {...strategy} />
    </Touchable>
  );
}

export function SavedStrategies() {
  const { t } = useTranslation('screens');
  const strategies = useApiQuery(strategyEndpoints.list, {}, { offline: true });
  const invitation = (
    <ListCard>
      <MenuRow
        icon={SlidersHorizontal}
        title={t('saved.first')}
        hint={t('saved.firstHint')}
        onPress={() => openBuilder()}
      />
    </ListCard>
  );

  return (
    <>
      <SectionHeader icon={Bookmark} tone="blue" title={t('saved.title')} />
      {strategies.isEnabled ? (
        <QueryView query={strategies} skeleton={<SkeletonRows count={1} />} empty={invitation}>
          {(saved) => (
            <ListCard>
              {saved.map((strategy) => (
                <StrategyRow key={strategy.id} {...strategy} />
              ))}
            </ListCard>
          )}
        </QueryView>
      ) : (
        invitation
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
}));
