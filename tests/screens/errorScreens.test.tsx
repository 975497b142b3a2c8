import { screen } from '@testing-library/react-native';

import { advanceTime, simulateBackgroundCycle, pressButton, renderApp } from '../support/renderApp';
import { renderWithKey } from '../support/screenFlows';
import { RFC_SECRET_BASE32 } from '../support/screenKeys';
import { getRenderedText } from '../support/screenQueries';

describe('an unknown route', () => {
  const UNKNOWN_URL = `/totp/Dropbox?secret=${RFC_SECRET_BASE32}`;

  test('does not show the link that led to it', async () => {
    await renderApp({ initialUrl: UNKNOWN_URL });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    expect(getRenderedText()).not.toContain(RFC_SECRET_BASE32);
  });

  test('leads back to Home, and its link leaves the route state', async () => {
    const app = await renderApp({ initialUrl: UNKNOWN_URL });
    await pressButton('Go to your codes');

    expect(screen.getByText('Tap your key')).toBeOnTheScreen();
    expect(JSON.stringify(app.view.getRouterState())).not.toContain(RFC_SECRET_BASE32);
  });
});

describe('a render error', () => {
  async function renderCrashedApp() {
    const app = await renderWithKey();
    const getClockStatus = jest.spyOn(app.services.clock, 'getClockStatus');
    getClockStatus.mockImplementation(() => {
      throw new Error(`Invalid secret ${RFC_SECRET_BASE32}`);
    });
    await simulateBackgroundCycle(app);
    getClockStatus.mockRestore();
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockClear();
  }

  test('shows a message of its own, never the error', async () => {
    await renderCrashedApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(getRenderedText()).not.toContain(RFC_SECRET_BASE32);
  });

  test('lets the user start again', async () => {
    await renderCrashedApp();
    await pressButton('Start again');
    await advanceTime(250);
    expect(screen.getByText('Tap your key')).toBeOnTheScreen();
  });
});
