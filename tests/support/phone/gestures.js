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

  // getBy… would print the whole tree on each failed attempt, which is slow.
  function requireElement(element, description) {
    if (!element) throw new Error(`Unable to find ${description}`);
    return element;
  }

  async function findElement(queryElement, description) {
    const element = await retryUntilDone(() => requireElement(queryElement(), description));
    // React can remount the element before waitFor returns.
    return queryElement() ?? element;
  }

  return {
    /** Presses the control whose label or text is `name`; the topmost one when a sheet repeats it. */
    async press(name) {
      await retryUntilDone(() => {
        const controls = getScreen().queryAllByRole(PRESSABLE_ROLES, { name, disabled: false });
        fireEvent.press(requireElement(controls.at(-1), `the control ${name}`));
      });
    },
    /** Replaces the text of the field labelled `label`. */
    async type(label, text) {
      await retryUntilDone(() => {
        fireEvent.changeText(
          requireElement(getScreen().queryByLabelText(label), `the field ${label}`),
          text,
        );
      });
    },
    findText: (text) => findElement(() => getScreen().queryByText(text), `the text ${text}`),
    findLabel: (label) =>
      findElement(() => getScreen().queryByLabelText(label), `the label ${label}`),
  };
}
