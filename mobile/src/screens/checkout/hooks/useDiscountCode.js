import { discountCodeTextSchema } from '@mapire/domain/catalogue';
import { RefusalError } from '@mapire/domain/errors';
import { useState } from 'react';
import { validateDiscountCode } from '../../../api/orders';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAction } from '../../../hooks/useAction';

/** The code field's state. `apply(subtotalUsdCents)` asks the server and sets `appliedCode`. */
export function useDiscountCode() {
  const { backend } = useDependencies();
  const [text, setText] = useState('');

  const validation = useAction((subtotalUsdCents) => {
    const { data: code, error } = discountCodeTextSchema.safeParse(text);
    if (error) throw new RefusalError(error.issues[0].message, 'the code has an invalid format');
    return validateDiscountCode(backend, { code, subtotalUsdCents });
  });

  function changeText(newText) {
    validation.reset();
    setText(newText);
  }

  return {
    text,
    changeText,
    appliedCode: validation.data ?? null,
    hasUnappliedText: !validation.data && text.trim() !== '',
    isValidating: validation.isPending,
    errorMessage: validation.errorMessage,
    apply: validation.run,
    remove: () => changeText(''),
  };
}
