import { AppText } from '../../../components/AppText';
import { AnswerLink } from './AnswerLink';

export function FaqAnswer({ faq }) {
  return (
    <>
      {faq.answer.split('\n').map((paragraph) => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
      {faq.links.map((link) => (
        <AnswerLink key={link.label} {...link} />
      ))}
    </>
  );
}
