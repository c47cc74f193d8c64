import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setPreferences, usePreferences, type Preferences } from '../../../store/preferences';
import { ListCard, MenuRow, OptionSheet } from '../../ui';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'zh-Hant', label: '繁體中文' },
  { value: 'en', label: 'English' },
] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const RISE_COLORS = ['green', 'red'] as const;

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: LucideIcon;
  title: string;
  options: readonly { value: Preferences[Name]; label: string }[];
}

function PreferenceRow<Name extends keyof Preferences>({ name, icon, title, options }: PreferenceRowProps<Name>) {
  const chosen = usePreferences((preferences) => preferences[name]);
  const [open, setOpen] = useState(false);
  const label = options.find(({ value }) => value === chosen)?.label;

  return (
    <>
      <MenuRow icon={icon} tone="blue" title={title} value={label} onPress={() => setOpen(true)} />
      <OptionSheet
        title={title}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={chosen}
        onChange={(value) => setPreferences({ [name]: value })}
      />
    </>
  );
}

export function DisplayMenu() {
  const { t } = useTranslation('profile');
  const themes = THEMES.map((value) => ({ value, label: t(`display.themes.${value}`) }));
  const riseColors = RISE_COLORS.map((value) => ({ value, label: t(`display.riseColors.${value}`) }));

  return (
    <ListCard>
      <PreferenceRow name="locale" icon={Languages} title={t('display.language')} options={LANGUAGES} />
      <PreferenceRow name="theme" icon={SunMoon} title={t('display.theme')} options={themes} />
      <PreferenceRow name="riseColor" icon={ArrowUpDown} title={t('display.riseColor')} options={riseColors} />
    </ListCard>
  );
}
