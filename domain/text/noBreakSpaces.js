const NO_BREAK_SPACE = '\u00a0';

// The prefix of a number ("Bs. ", "hace "), or a digit and its unit ("5 a. m.").
const VALUE_WITH_UNIT =
  /(Bs\.|Ref\.|••••|hace) (?=[$\d])|\d ([ap]\. m\.|([KMG]B|min|[dhms])(?![\wáéíóúü]))/g;

/** For display only: keeps each number on the line of its currency or unit. */
export function insertNoBreakSpaces(text) {
  return text.replace(VALUE_WITH_UNIT, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
