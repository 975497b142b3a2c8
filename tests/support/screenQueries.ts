import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

export const HOLD_KEY_TEXT = Platform.select({
  android: 'Hold key to the back of the phone',
  ios: 'Hold key to the top of the phone',
});

/** The design's text colors, which tell the two themes apart. */
export const TEXT_COLOR = { light: '#0C0D1B', dark: '#F3F4FF' };

/** Also finds what a sheet or dialog hides from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}

function getRowLabels() {
  const list = screen.queryByTestId('account-list', INCLUDE_HIDDEN);
  const buttons = list ? within(list).queryAllByRole('button', INCLUDE_HIDDEN) : [];
  return buttons
    .filter((button) => button.props.accessibilityActions)
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}

/** The title of each rendered row, from the top. */
export function getRowTitles() {
  return getRowLabels().map((label) => label.split(', ')[0]);
}

/** The digits that a row shows, without their grouping, or null. */
export function getRowCode(title) {
  const codeText = within(getRow(title)).queryByText(/^\d{3,4} \d{3,4}$/);
  return codeText && codeText.props.children.replace(' ', '');
}

export function queryPrompt() {
  return screen.queryByTestId('key-prompt');
}

export function getPromptTitle() {
  return within(screen.getByTestId('key-prompt')).getByRole('heading').props.children;
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}

/** Every rendered text and prop, hidden or not. */
export function getRenderedText() {
  return screen.root
    .findAll((element) => typeof element.type === 'string')
    .flatMap((element) => [...Object.values(element.props), ...element.children])
    .filter((value) => typeof value === 'string')
    .join('\n');
}

/** The props that keep an unmasked field from autocorrect, autofill and keyboard learning. */
export const UNLEARNED_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  keyboardType: Platform.select({ android: 'visible-password', ios: 'default' }),
  spellCheck: false,
};
