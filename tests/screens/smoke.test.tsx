import { screen } from '@testing-library/react-native';

import { readKey, renderApp } from '../support/renderApp';

test('smoke', async () => {
  await renderApp();
  expect(screen.getByText('Tap your key')).toBeOnTheScreen();
  await readKey();
  expect(screen.getByText('GitHub')).toBeOnTheScreen();
});
