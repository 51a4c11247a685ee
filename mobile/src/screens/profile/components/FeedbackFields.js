import { FEEDBACK_MAX_LENGTH, FEEDBACK_TYPES } from '@mapire/domain/feedback';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { IconText } from '../../../components/IconText';
import { OptionCards } from '../../../components/OptionCards';
import { APP_VERSION } from '../../../constants/appVersion';
import { useFormField } from '../../../hooks/useSchemaForm';
import { MultilineField } from './MultilineField';

const TYPE_OPTIONS = [
  { value: 'bug', icon: 'bug-outline', title: FEEDBACK_TYPES.bug.label },
  { value: 'idea', icon: 'bulb-outline', title: FEEDBACK_TYPES.idea.label },
];

export function FeedbackFields({ control }) {
  const { t } = useTranslation();
  const type = useFormField(control, 'type');

  return (
    <>
      <Field label={t('profile.feedback.type')}>
        <OptionCards
          label={t('profile.feedback.type')}
          options={TYPE_OPTIONS}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <MultilineField
        control={control}
        name="text"
        label={t(`profile.feedback.${type.value}.label`)}
        placeholder={t(`profile.feedback.${type.value}.placeholder`)}
        maxLength={FEEDBACK_MAX_LENGTH}
      />
      <IconText icon="information-circle-outline">
        {t('profile.feedback.attachedData', { version: APP_VERSION })}
      </IconText>
    </>
  );
}
