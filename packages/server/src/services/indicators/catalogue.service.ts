import { listFields, typedFormulaField } from '@tidebell/analytics/conditions';
import { RuleError } from '@tidebell/analytics/formula';
import { CATALOGUE, describeIndicator } from '@tidebell/analytics/indicators';
import { inLocale, type FormulaCheck, type Locale } from '@tidebell/shared';
import { defineService } from '../../context';

function oncePerLocale<List>(build: (locale: Locale) => List): (locale: Locale) => List {
  const built: Partial<Record<Locale, List>> = {};
  return (locale) => (built[locale] ??= build(locale));
}

export const catalogueService = defineService(() => ({
  indicators: oncePerLocale((locale) => CATALOGUE.map((declaration) => describeIndicator(declaration, locale))),
  fields: oncePerLocale(listFields),

  checkFormula(locale: Locale, formula: string): FormulaCheck {
    try {
      typedFormulaField(formula);
      return { valid: true, problem: null };
    } catch (error) {
      if (!(error instanceof RuleError && error.place)) throw error;
      return { valid: false, problem: { message: inLocale(error.reason, locale), ...error.place } };
    }
  },
}));
