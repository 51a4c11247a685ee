import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PromptChip } from './PromptChip';

export function SuggestedQuestions({ questions, onAsk }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {t('help.suggestionsTitle')}
      </AppText>
      {questions.map((question) => (
        <PromptChip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </View>
  );
}
