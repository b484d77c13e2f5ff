/** Makes a multi-line input grow with its text, as on a phone. A browser's has a fixed height. */
export function enableMultilineInputGrowth(): void {
  document.head.appendChild(document.createElement('style')).textContent =
    'textarea {field-sizing: content}';
}
