import { fireEvent, waitFor } from '@testing-library/react-native';

const PRESSABLE_ROLES = /^(button|radio|switch|tab|link|checkbox)$/;

/** What a user does. Each gesture waits for its control to be on screen and enabled. */
export function createGestures(getScreen) {
  function appendVisibleText(error) {
    const texts = getScreen()
      .queryAllByText(/./)
      .map(({ props }) =>
        [props.children]
          .flat()
          .filter((child) => typeof child !== 'object')
          .join(''),
      );
    return new Error(`${error.message.split('\n')[0]}\n\nOn screen: ${texts.join(' | ')}`);
  }

  const retryUntilDone = (attempt) => waitFor(attempt, { onTimeout: appendVisibleText });

  return {
    /** Presses the control whose label or text is `name`; the topmost one when a sheet repeats it. */
    async press(name) {
      await retryUntilDone(() => {
        fireEvent.press(
          getScreen().getAllByRole(PRESSABLE_ROLES, { name, disabled: false }).at(-1),
        );
      });
    },
    /** Replaces the text of the field labelled `label`. */
    async type(label, text) {
      await retryUntilDone(() => {
        fireEvent.changeText(getScreen().getByLabelText(label), text);
      });
    },
    findText: (text) => retryUntilDone(() => getScreen().getByText(text)),
    findLabel: (label) => retryUntilDone(() => getScreen().getByLabelText(label)),
  };
}
