import { screen } from '@testing-library/react-native';
import { openCount } from '../support/count-fixtures';
import { pressButton } from '../support/render-app';

describe('Counts tab', () => {
  async function openCountsTab(options = {}) {
    await openCount(options);
    await pressButton('Back');
  }

  it("shows a count's scope and start time", async () => {
    await openCountsTab();

    expect(screen.getByText('Classics · started 12:00 PM')).toBeOnTheScreen();
  });

  it.each([
    ['open', 'Open'],
    ['review', 'In review'],
    ['discarded', 'Classics · discarded Jan 16'],
  ])('shows the status %s as "%s"', async (status, expectedText) => {
    await openCountsTab({ status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [{}, '0 of 2 titles', 0],
    [{ emma: 3 }, '1 of 2 titles', 50],
    [{ emma: 3, dracula: 4 }, '2 of 2 titles', 100],
  ])('shows the progress for %j as "%s"', async (countedQtys, name, expectedPercent) => {
    await openCountsTab({ countedQtys });

    expect(screen.getByRole('progressbar', { name })).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  });
});

describe('Reopen', () => {
  async function reopenCount() {
    const count = await openCount({ status: 'review', countedQtys: { emma: 8 } });
    await pressButton('More actions');
    await pressButton('Reopen for counting');
    return count;
  }

  it('sets the status to open', async () => {
    const { getServerCount } = await reopenCount();

    expect(getServerCount().status).toBe('open');
  });

  it('returns to the session with the earlier scans', async () => {
    await reopenCount();

    expect(screen.getByRole('button', { name: 'Emma, 8 counted' })).toBeOnTheScreen();
  });

  it('has no menu for staff', async () => {
    await openCount({ role: 'staff', status: 'review' });

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });
});
