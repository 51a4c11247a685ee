/** Makes a multiline TextInput grow with its text, as on a phone. A textarea has a fixed height. */
export function emulateGrowingInputs() {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
