import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useSettings } from '../../hooks/useRuntime';
import { LANGUAGES, type Language } from '../../i18n/language';
import { spacing } from '../../theme';
import { useSaveFailureToast } from './useSaveFailureToast';

/** Each name is in its own language and script, so it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  cyrillic: 'Ћирилица',
  latin: 'Latinica',
  english: 'English',
};

export function LanguageSection() {
  const { t } = useTranslation();
  const currentLanguage = useSettings(settings => settings.language);
  const setLanguage = useSettings(settings => settings.setLanguage);
  const showSaveFailure = useSaveFailureToast();
  return (
    <>
      <SectionTitle title={t('settings.language')} />
      <View role="radiogroup" aria-label={t('settings.language')}>
        <RowCard>
          {LANGUAGES.map(language => (
            <RadioRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => void setLanguage(language).catch(showSaveFailure)}
              style={styles.row}
            />
          ))}
        </RowCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
