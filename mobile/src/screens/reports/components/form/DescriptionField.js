import { DESCRIPTION_MAX_LENGTH, DESCRIPTION_MIN_LENGTH } from '@mapire/domain/reports';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CharacterCount } from '../../../../components/CharacterCount';
import { TextButton } from '../../../../components/TextButton';
import { FormTextField } from '../../../../components/TextField';
import { SPACING } from '../../../../constants/theme';

export function DescriptionField({ openingSentence }) {
  const { t } = useTranslation();
  const { control, setValue, setFocus, clearErrors } = useFormContext();
  const description = useWatch({ control, name: 'description' });
  const isSuggestionShown = openingSentence && description.trim().length < DESCRIPTION_MIN_LENGTH;

  function insertOpeningSentence() {
    setValue('description', `${openingSentence} ${description.trimStart()}`);
    clearErrors('description');
    setFocus('description');
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="description"
        label={t('reportForm.description.label')}
        placeholder={t('reportForm.description.placeholder')}
        multiline
      />
      <View style={styles.footer}>
        {isSuggestionShown && (
          <TextButton
            label={t('reportForm.description.suggestion', { sentence: openingSentence })}
            onPress={insertOpeningSentence}
            style={styles.suggestion}
          />
        )}
        <CharacterCount text={description} maxLength={DESCRIPTION_MAX_LENGTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.lg,
  },
  suggestion: { flex: 1 },
});
