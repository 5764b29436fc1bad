import { TextInput } from 'react-native';

const PREVIEW_CSS = `
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
`;

/** A phone never scrolls a clipped view, but a browser does to reveal a focused input. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Closes the gaps between react-native-web and a phone that affect the preview. */
export function patchBrowser(): void {
  // The sheet library calls this method, which react-native-web has under an older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  document.addEventListener('scroll', resetClippedScroll, true);
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
}
