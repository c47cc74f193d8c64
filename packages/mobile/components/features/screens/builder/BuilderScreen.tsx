import { screenEndpoints, strategyEndpoints, type Strategy } from '@tidebell/shared';
import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useApiQuery } from '../../../../hooks/useApi';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useMarketStatus } from '../../../../hooks/useMarketStatus';
import { goBack } from '../../../../lib/navigation';
import { useOnline } from '../../../../store/connection';
import { usePreferences } from '../../../../store/preferences';
import { useUser } from '../../../../store/session';
import { themedStyles } from '../../../../theme';
import { Header, Screen, useScrollProps } from '../../../layout';
import { DelayBanner, Disclaimer, GuestPrompt, QueryView, SectionHeader } from '../../../shared';
import { Button, Column, Row } from '../../../ui';
import { returnToScreens } from '../links';
import { Matches } from '../Matches';
import { DeleteButton } from './DeleteButton';
import { RuleFields, type Rule } from './RuleFields';
import { SaveSheet } from './SaveSheet';

function firstRule(saved?: Strategy): Rule {
  if (!saved) return { type: 'indicator', market: usePreferences.getState().market, conditions: [], liquidOnly: true };
  const { type, market, conditions, liquidOnly } = saved;
  return { type, market, conditions, liquidOnly };
}

function Builder({ saved }: { saved?: Strategy }) {
  const { t } = useTranslation(['screens', 'common']);
  const styles = useStyles();
  const user = useUser();
  const [rule, setRule] = useState(() => firstRule(saved));
  const [ruleRun, setRuleRun] = useState<Rule>();
  const [naming, setNaming] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef<Rule>(undefined);

  const status = useMarketStatus(rule.market);
  const isReady = useOnline() && rule.conditions.length > 0;
  const leave = useDiscardGuard(
    saved ? JSON.stringify(rule) !== JSON.stringify(firstRule(saved)) : rule.conditions.length > 0,
  );
  // Results stand only for as long as the rule that gave them does.
  const hasRun = ruleRun === rule;
  const matches = useApiQuery(screenEndpoints.run, { body: rule }, { enabled: hasRun, staleTime: 0 });

  function revealResults({ nativeEvent }: LayoutChangeEvent): void {
    if (revealed.current !== rule) scroller.current?.scrollTo({ y: nativeEvent.layout.y });
    if (!matches.isPending) revealed.current = rule;
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('builder.title')}
          subtitle={saved?.name}
          actions={saved && <DeleteButton strategy={saved} onDeleted={() => leave(returnToScreens)} />}
        />
      }
      footer={
        <Row wrap>
          <Button
            variant="tonal"
            label={user ? t('common:save') : t('builder.signInToSave')}
            disabled={!isReady}
            onPress={() => (user ? setNaming(true) : router.push('/sign-in'))}
            style={styles.action}
          />
          <Button
            icon={Play}
            label={t('builder.run')}
            disabled={!isReady}
            loading={matches.isFetching}
            onPress={() => (hasRun ? matches.refetch() : setRuleRun(rule))}
            style={styles.action}
          />
        </Row>
      }
    >
      <ScrollView ref={scroller} {...useScrollProps()}>
        <RuleFields rule={rule} onChange={(change) => setRule((current) => ({ ...current, ...change }))} />
        {hasRun && (
          <Column gap="md" onLayout={revealResults}>
            <SectionHeader icon={ListChecks} title={t('results.matches')} />
            <DelayBanner status={status} />
            <Disclaimer />
            <Matches query={matches} />
          </Column>
        )}
      </ScrollView>
      <SaveSheet
        visible={naming}
        rule={rule}
        saved={saved}
        onClose={() => setNaming(false)}
        onSaved={() => leave(saved ? goBack : returnToScreens)}
      />
    </Screen>
  );
}

export function BuilderScreen() {
  const { t } = useTranslation('screens');
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const saved = useApiQuery(strategyEndpoints.get, { params: { id } }, { enabled: id !== '' });
  if (!id || saved.data) return <Builder key={id} saved={saved.data} />;
  return (
    <Screen header={<Header title={t('builder.title')} />}>
      {saved.isEnabled ? <QueryView query={saved}>{() => null}</QueryView> : <GuestPrompt />}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({ action: { flexGrow: 1 } }));
