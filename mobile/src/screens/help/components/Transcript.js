import { getFaq, STARTER_FAQ_IDS } from '@mapire/domain/help';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { Exchange } from './Exchange';
import { Greeting } from './Greeting';
import { SuggestedQuestions } from './SuggestedQuestions';

const STARTER_QUESTIONS = STARTER_FAQ_IDS.map((faqId) => getFaq(faqId).question);

export function Transcript({ exchanges, onAsk }) {
  const scrollRef = useRef(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const lastExchange = exchanges.at(-1);
  const suggestedQuestions = lastExchange
    ? lastExchange.reply?.suggestedQuestions
    : STARTER_QUESTIONS;

  // Scrolling to the end would hide the start of an answer that is taller than the screen.
  function scrollToExchange({ nativeEvent }) {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - SPACING.sm,
      animated: !isMotionReduced,
    });
  }

  return (
    <KeyboardChatScrollView
      ref={scrollRef}
      offset={insets.bottom}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Greeting />
      {exchanges.map((exchange, index) => (
        <View key={index} onLayout={exchange === lastExchange ? scrollToExchange : undefined}>
          <Exchange {...exchange} />
        </View>
      ))}
      {suggestedQuestions && <SuggestedQuestions questions={suggestedQuestions} onAsk={onAsk} />}
    </KeyboardChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});
