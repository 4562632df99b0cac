import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButtons, signIn } from '../support/account-actions';
import { openCount } from '../support/count-fixtures';
import {
  buildStockedProduct,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
} from '../support/render-app';

function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];
}

function getFocusedTitle(moveFocus) {
  const [titleView] = moveFocus.mock.lastCall;
  const titleText = titleView.props.children;
  return titleText.props.children;
}

describe('announcements', () => {
  it('include the stock and location of a scanned product', async () => {
    const { code, mutations } = buildStockedProduct({ title: 'Emma', onHand: 3, location: 'A1' });
    const { services } = await renderApp({ mutations });
    await pressButton('Scan');

    await scanCode(services, code);

    expect(getLastAnnouncement()).toBe('Emma · 3 on hand · A1');
  });

  it('include an unknown code in the Scanner', async () => {
    const { services } = await renderApp();
    await pressButton('Scan');

    await scanCode(services, '9780306406157');

    expect(getLastAnnouncement()).toBe('Not in your stock yet');
  });

  it('include the title that a sale has scanned', async () => {
    const { code, mutations } = buildStockedProduct({ title: 'Emma' });
    const { services } = await renderApp({ mutations });
    await pressButtons('Scan', 'Sell or refund');

    await scanCode(services, code);

    expect(getLastAnnouncement()).toBe('Emma');
  });

  it('include a toast', async () => {
    await renderApp({ mutations: buildStockedProduct({ title: 'Emma' }).mutations });

    await pressButtons(/^Emma/, 'Sell one');

    expect(getLastAnnouncement()).toBe('Sold 1 × Emma');
  });

  it('include the title that a count has scanned', async () => {
    const { services, dracula } = await openCount();

    await scanCode(services, dracula.code);

    expect(getLastAnnouncement()).toBe('Dracula');
  });

  it("include a field's error with its label", async () => {
    await renderApp();

    await pressButtons('Add product', 'Save product');

    expect(getLastAnnouncement()).toBe('Title, Fill in this field.');
  });

  it('include a failed request', async () => {
    const { server } = await renderApp({ role: null });
    server.setFailure('unreachable');

    await signIn('admin');

    expect(getLastAnnouncement()).toMatch(/^Connection needed/);
  });
});

it.each([
  ['an opened sheet', ['New count', /^What to count/], 'What to count'],
  ['the sheet below a closed one', ['New count', /^What to count/, 'Close'], 'Start a count'],
])('moves the focus to the title of %s', async (_description, buttonNames, expectedTitle) => {
  const { services } = await renderApp();
  const moveFocus = jest.spyOn(services.screenReader, 'moveFocus');
  await pressControl('tab', 'Counts');

  await pressButtons(...buttonNames);

  expect(getFocusedTitle(moveFocus)).toBe(expectedTitle);
});

it('moves the focus to the prompt for an unknown code in a count', async () => {
  const { services } = await openCount();
  const moveFocus = jest.spyOn(services.screenReader, 'moveFocus');

  await scanCode(services, '9780306406157');

  expect(getFocusedTitle(moveFocus)).toBe('Not in your stock yet');
});

it('hides a sheet that another sheet covers', async () => {
  await renderApp();
  await pressControl('tab', 'Counts');

  await pressButtons('New count', /^What to count/);

  expect(screen.queryByRole('button', { name: 'Start counting' })).toBeNull();
});

it('hides the screen behind a sheet', async () => {
  await renderApp({ mutations: buildStockedProduct({ title: 'Emma' }).mutations });

  await pressButton('Sort by');

  expect(screen.queryByRole('button', { name: /^Emma/ })).toBeNull();
});

it('exposes the screen again after a sheet closes', async () => {
  await renderApp({ mutations: buildStockedProduct({ title: 'Emma' }).mutations });

  await pressButtons('Sort by', 'Close');

  expect(screen.getByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
});

it.each([
  ['Stock', [], ['1 title', 'Emma', 'Settings']],
  ['Product detail', [/^Emma/], ['Emma', 'On hand', 'History', 'Sell one']],
  ['New product', ['Add product'], ['New product', 'On the shelf', 'Save product']],
])('reads %s from header to content to footer', async (_screenName, buttonNames, expectedTexts) => {
  await renderApp({ mutations: buildStockedProduct({ title: 'Emma' }).mutations });
  await pressButtons(...buttonNames);

  const elements = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));

  expect(elements.map((element) => getDefaultNormalizer()(element.props.children))).toEqual(
    expectedTexts,
  );
});
