import type { Diagnosis, FactorGroup } from '@tidebell/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../../../theme';
import { Column, Pill, Row, Text, Touchable } from '../../../ui';
import { ScoreRing } from '../charts/ScoreRing';
import { formatPoints } from '../figures';
import { notesAt } from '../notes';
import { FactorRow } from './FactorRow';

/** In points of the score. Without a floor, the largest of some trifling effects would fill its bar. */
const LEAST_FULL_EFFECT = 5;

/** One of the score's three parts, which opens to its factors. */
export function Part({ group, diagnosis }: { group: FactorGroup; diagnosis: Diagnosis }) {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  const { factors, notes } = diagnosis;
  const fullEffect = Math.max(LEAST_FULL_EFFECT, ...factors.map(({ effect }) => Math.abs(effect)));
  const own = factors.filter((factor) => factor.group === group);
  const total = own.reduce((sum, { effect }) => sum + effect, 0);
  const points = formatPoints(total, 0);
  const score = diagnosis[group];

  const summary = (
    <>
      <ScoreRing score={score} size={44} testID={`part-${group}`} />
      <Column fill>
        <Row wrap>
          <Text weight={700}>{t(`parts.${group}.name`)}</Text>
          {score !== null && <Pill label={t('parts.points', { points })} />}
        </Row>
        <Text size={13} tone="secondary">
          {t(`parts.${group}.hint`)}
        </Text>
        {notesAt(group, notes).map(({ code, text }) => (
          <Text key={code} size={11} tone="blue">
            {text}
          </Text>
        ))}
      </Column>
    </>
  );
  if (score === null) return <View style={styles.summary}>{summary}</View>;

  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        {summary}
        <Chevron size={18} color={colors.secondary} />
      </Touchable>
      {open && (
        <Column gap="md" style={styles.factors}>
          <Row justify="space-between">
            <Text size={11} weight={600} tone="secondary">
              {t('factor.reading')}
            </Text>
            <Text size={11} weight={600} tone="secondary">
              {t('factor.effect')}
            </Text>
          </Row>
          {own.map((factor) => (
            <FactorRow key={factor.id} factor={factor} fullEffect={fullEffect} />
          ))}
        </Column>
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  factors: { padding: space.lg, paddingTop: space.xs },
}));
