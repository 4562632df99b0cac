import {
  buildCountInsert,
  buildCountScan,
  buildCountStatusUpdate,
} from '@spineout/logic/dev/sample-counts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openCount } from '../support/count-fixtures';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
} from '../support/render-app';

describe('Counts tab', () => {
  async function startLocationCount(locationName) {
    const count = await openCount();
    await pressButton('Back');
    await pressButton('New count');
    await pressButton(/^What to count/);
    await pressControl('radio', locationName);
    await pressButton('Start counting');
    return count;
  }

  it('starts a count of one location', async () => {
    const { server } = await startLocationCount(/^Window/);

    expect(server.store.database.listRows('counts')[1]).toMatchObject({
      name: 'Window count',
      scopeLocation: 'Window',
    });
  });

  it('refuses a second count of the same location', async () => {
    await startLocationCount(/^Classics/);

    expect(screen.getByText('A count of these products is already in progress.')).toBeOnTheScreen();
  });

  it('starts a count offline', async () => {
    const { services } = await renderApp({
      mutations: buildStockedProduct({ onHand: 3 }).mutations,
    });
    await act(async () => services.networkMonitor.setOnline(false));
    await pressControl('tab', 'Counts');
    await pressButton('Start a count');

    await pressButton('Start counting');

    expect(screen.getByRole('tab', { name: /^Not counted.*1$/ })).toBeOnTheScreen();
  });

  it('has no start button for staff', async () => {
    await openCount({ role: 'staff' });

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'New count' })).toBeNull();
  });
});

describe('Count session', () => {
  it('shows the scanned title with its quantity', async () => {
    const { services, emma } = await openCount({ countedQtys: { emma: 2 } });

    await scanCode(services, emma.code);

    expect(screen.getByRole('button', { name: 'Set quantity: Emma, 3 counted' })).toBeOnTheScreen();
  });

  it('plays a sound and a haptic for a scan', async () => {
    const { services, emma } = await openCount();

    await scanCode(services, emma.code);

    expect(services.scanFeedback).toMatchObject({ sounds: ['success'], haptics: ['success'] });
  });

  it('keeps the screen awake', async () => {
    const { services } = await openCount();

    expect(services.keepAwake.isActive()).toBe(true);
  });

  it('counts each of two rapid presses of One more', async () => {
    const { services, emma, getServerLine } = await openCount();
    await scanCode(services, emma.code);

    fireEvent.press(screen.getByRole('button', { name: 'One more' }));
    await pressButton('One more');
    await advanceTime(5_000);

    expect(getServerLine(emma).counted).toBe(3);
  });

  it('returns a title to Not counted when its only scan is undone', async () => {
    const { services, emma } = await openCount();
    await scanCode(services, emma.code);

    await pressButton('Undo');

    expect(screen.getByRole('tab', { name: 'Not counted 2' })).toBeOnTheScreen();
  });

  it('undoes one entry for each of two rapid presses of Undo', async () => {
    const { services, emma, getServerLine } = await openCount();
    await scanCode(services, emma.code);
    await pressButton('One more');
    await pressButton('One more');

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    await pressButton('Undo');

    expect(getServerLine(emma).counted).toBe(1);
  });

  it('sets the quantity after a long press', async () => {
    const { emma, getServerLine } = await openCount({ countedQtys: { emma: 2 } });

    fireEvent(screen.getByRole('button', { name: 'Emma, 2 counted' }), 'longPress');
    await advanceTime();
    await fillField('Copies counted', '12');
    await pressButton('Set quantity');

    expect(getServerLine(emma).counted).toBe(12);
  });

  it.each([
    ['drac', 'Dracula'],
    ['emm', 'Emma, 2 counted'],
  ])('searches both lists, and finds %s as %s', async (searchText, expectedName) => {
    await openCount({ countedQtys: { emma: 2 } });
    await pressButton('Search this count');

    fireEvent.changeText(screen.getByRole('searchbox'), searchText);
    await advanceTime();

    expect(screen.getByRole('button', { name: /^(Emma|Dracula)/ })).toHaveAccessibleName(
      expectedName,
    );
  });

  it('closes the count from the footer', async () => {
    const { getServerCount } = await openCount({ countedQtys: { emma: 2 } });

    await pressButton('Close for review');

    expect(getServerCount().status).toBe('review');
  });

  it('offers Review once another phone has closed the count', async () => {
    const { server, countId } = await openCount({ countedQtys: { emma: 2 } });

    await server.store.applyMutations([buildCountStatusUpdate(countId, 'review')]);
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
  });

  it('has no Close for review button for staff', async () => {
    await openCount({ role: 'staff', countedQtys: { emma: 2 } });

    expect(screen.queryByRole('button', { name: 'Close for review' })).toBeNull();
  });

  it('says where a misplaced book belongs', async () => {
    const { services, circe } = await openCount();

    await scanCode(services, circe.code);

    expect(
      screen.getByRole('button', { name: 'Circe, Belongs in Window, 1 counted' }),
    ).toBeOnTheScreen();
  });

  it('creates and counts an unknown code', async () => {
    const { services } = await openCount({ role: 'staff' });

    await scanCode(services, '9780306406157');
    await pressButton('Create product');

    expect(
      screen.getByRole('button', { name: 'Sample Title, A. Writer, 1 counted' }),
    ).toBeOnTheScreen();
  });

  it("shows another phone's scans within 5 seconds", async () => {
    const { server, countId, emma } = await openCount();

    await server.store.applyMutations([buildCountScan(countId, emma.id)]);
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Emma, 1 counted' })).toBeOnTheScreen();
  });

  it('counts two hardware scans 20 ms apart when the field has not cleared', async () => {
    const { emma, getServerLine } = await openCount();
    const input = screen.getByTestId('hardware-scanner-input', { includeHiddenElements: true });

    for (const text of [emma.code, emma.code + emma.code]) {
      fireEvent.changeText(input, text);
      fireEvent(input, 'submitEditing', { nativeEvent: { text } });
      await act(() => jest.advanceTimersByTimeAsync(20));
    }
    await advanceTime();

    expect(getServerLine(emma).counted).toBe(2);
  });

  it('opens no keyboard for the hardware scanner', async () => {
    await openCount();

    const input = screen.getByTestId('hardware-scanner-input', { includeHiddenElements: true });

    expect(input.props.showSoftInputOnFocus).toBe(false);
  });

  it('discards the count after a confirmation', async () => {
    const { getServerCount } = await openCount();

    await pressButton('More actions');
    await pressButton('Discard count');
    await pressButton('Discard count');

    expect(getServerCount().status).toBe('discarded');
  });
});

describe('Sync panel', () => {
  async function openPanelWithOfflineScans() {
    const count = await openCount();
    await count.setOnline(false);
    await scanCode(count.services, count.emma.code);
    await pressButton('One more');
    await pressButton('Sync: Offline · 2 saved here');
    return count;
  }

  it('shows the waiting scans of a count as one entry', async () => {
    await openPanelWithOfflineScans();

    expect(screen.getByText('2 scans')).toBeOnTheScreen();
  });

  it('moves the scans of a finished count to an open count', async () => {
    const { server, countId, setOnline } = await openPanelWithOfflineScans();
    const openInsert = buildCountInsert({ name: 'Second count' });
    await server.store.applyMutations([buildCountStatusUpdate(countId, 'discarded'), openInsert]);
    await setOnline(true);

    await pressButton('Move to Second count');

    expect(server.store.database.listRows('count_lines')).toContainEqual(
      expect.objectContaining({ countId: openInsert.payload.id, counted: 2 }),
    );
  });
});
