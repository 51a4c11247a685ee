import { AppText } from '../../../components/AppText';
import { AnswerLink } from './AnswerLink';

export function FaqAnswer({ faq }) {
  return (
    <>
      <AppText selectable>{faq.answer}</AppText>
      {faq.links.map((link) => (
        <AnswerLink key={link.label} {...link} />
      ))}
    </>
  );
}
