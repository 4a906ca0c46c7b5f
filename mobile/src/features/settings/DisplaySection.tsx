import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/form/SelectRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LANGUAGES, type Language } from '@/lib/i18n/i18n';

import { preferencesChanged, preferencesSchema } from './preferencesSlice';
import { selectProfile, updateProfile } from './profile';
import { SettingsSection } from './SettingsSection';

/** Never translated, so that users find their language in any other. */
const NAME_BY_LANGUAGE: Record<Language, string> = { de: 'Deutsch', en: 'English', tr: 'Türkçe' };
const THEMES = preferencesSchema.shape.theme.unwrap().options;
const CLOCK_FORMATS = preferencesSchema.shape.clockFormat.unwrap().options;

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const preferences = useAppSelector((state) => state.preferences);

  return (
    <SettingsSection caption={t('settings.sections.display')}>
      <SelectRow<Language | null>
        icon="language-outline"
        title={t('settings.language')}
        options={[
          { value: null, label: t('settings.options.system') },
          ...LANGUAGES.map((value) => ({ value, label: NAME_BY_LANGUAGE[value] })),
        ]}
        value={profile.language}
        onChange={(language) => dispatch(updateProfile({ language }))}
      />
      <SelectRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.options.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <SelectRow
        icon="time-outline"
        title={t('settings.clock')}
        options={CLOCK_FORMATS.map((value) => ({ value, label: t(`settings.options.${value}`) }))}
        value={preferences.clockFormat}
        onChange={(clockFormat) => dispatch(preferencesChanged({ clockFormat }))}
      />
    </SettingsSection>
  );
}
