import { buildCountScan } from '@spineout/logic/dev/sample-counts';
import { buildSaleInsert } from '@spineout/logic/dev/sample-rows';
import { screen } from '@testing-library/react-native';
import { defineFakeRoute } from '../../dev/fake-server/fake-route';
import { openCount } from '../support/count-fixtures';
import { advanceTime, fillField, pressButton, pressControl, scanCode } from '../support/render-app';

const SYNC_INTERVAL_MS = 5_000;

function openReview(options = {}) {
  return openCount({ status: 'review', countedQtys: { emma: 8 }, ...options });
}

async function confirmApply() {
  await pressButton('Apply');
  await pressButton('Apply to stock');
}

describe('Count review', () => {
  it('lists the variances at cost, largest first', async () => {
    await openReview({ countedQtys: { emma: 8, dracula: 5 } });

    const [firstRow] = screen.getAllByRole('button', { name: /Expected/ });

    expect(firstRow).toHaveTextContent(/Emma.*−2−\u2060\$12\.00/);
  });

  it('shows the movements since the scan and the resulting stock', async () => {
    const { server, emma } = await openReview();

    await server.store.applyMutations([buildSaleInsert(emma.id)]);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByText('1 sold since · stock will be 7')).toBeOnTheScreen();
  });

  it('states the effect of Zero uncounted', async () => {
    await openReview();

    expect(screen.getByText('Sets 1 title to 0 · −\u2060$20.00 at cost')).toBeOnTheScreen();
  });

  it('omits Zero uncounted when no uncounted title has stock', async () => {
    const { server, dracula } = await openReview();

    await server.store.applyMutations([buildSaleInsert(dracula.id, 4)]);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.queryByText('Zero uncounted')).toBeNull();
  });

  it('distinguishes a count with no scans from one with no differences', async () => {
    await openReview({ countedQtys: {} });

    expect(screen.getByText('Nothing has been counted yet')).toBeOnTheScreen();
  });

  it('shows the reserved copies of a short line', async () => {
    const { server, emma, getServerProduct } = await openReview();

    server.store.putRow('products', { ...getServerProduct(emma), reserved: 2 });
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByText('2 reserved · check the hold shelf')).toBeOnTheScreen();
  });

  it('warns about a member who has not synced since the count was closed', async () => {
    const { server } = await openReview();
    const members = server.store.database
      .listRows('members')
      .map((member) => ({ ...member, lastSyncedAt: '2020-03-04T12:00:00.000Z' }));

    server.overrideRoute(defineFakeRoute('get', '/members', () => ({ members })));
    await advanceTime(2 * SYNC_INTERVAL_MS);

    expect(screen.getByText(/2020 · may have unsent scans$/)).toBeOnTheScreen();
  });

  it('shows staff no amount', async () => {
    await openReview({ role: 'staff' });

    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('lets staff add a scan', async () => {
    const { services, emma, getServerLine } = await openReview({ role: 'staff' });

    await pressButton('Scan more copies');
    await scanCode(services, emma.code);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(getServerLine(emma).counted).toBe(9);
  });

  it('adds copies kept elsewhere', async () => {
    const { emma, getServerLine } = await openReview();

    await pressButton(/Emma/);
    await pressButton(/^Add copies kept elsewhere/);
    await fillField('Copies to add', '2');
    await pressButton('Add');

    expect(getServerLine(emma).counted).toBe(10);
  });

  it('removes an excluded line from the differences', async () => {
    await openReview();

    await pressButton(/Emma/);
    await pressButton(/^Exclude from this count/);

    expect(screen.getByText('No differences')).toBeOnTheScreen();
  });

  it('includes an excluded line again on Undo', async () => {
    await openReview();
    await pressButton(/Emma/);
    await pressButton(/^Exclude from this count/);

    await pressButton('Undo');

    expect(screen.getByText('Expected 10 · counted 8')).toBeOnTheScreen();
  });

  it('selects only the differing lines for a recount', async () => {
    await openReview({ countedQtys: { emma: 8, dracula: 4 } });
    await pressButton('Recount');

    await pressButton('Select differences');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Emma/);
  });

  it('returns the lines chosen for a recount to the session', async () => {
    await openReview();

    await pressButton('Recount');
    await pressControl('checkbox', /^Emma/);
    await pressButton('Recount 1 title');

    expect(screen.getByRole('button', { name: 'Emma, Count this one again' })).toBeOnTheScreen();
  });
});

describe('Apply', () => {
  async function openReviewWithEarlySale() {
    const count = await openReview({ countedQtys: {} });
    await count.server.store.applyMutations([buildSaleInsert(count.emma.id)]);
    await advanceTime();
    await count.server.store.applyMutations([
      buildCountScan(count.countId, count.emma.id, { increment: 9 }),
    ]);
    await advanceTime(SYNC_INTERVAL_MS);
    return count;
  }

  it('turns the review into a record', async () => {
    await openReview();

    await confirmApply();

    expect(screen.getByRole('heading', { name: 'Count record' })).toBeOnTheScreen();
  });

  it('zeroes uncounted products when the option is ticked', async () => {
    const { dracula, getServerProduct } = await openReview();

    await pressControl('checkbox', /^Zero uncounted/);
    await confirmApply();

    expect(getServerProduct(dracula).onHand).toBe(0);
  });

  it('shows "Connection needed" while offline', async () => {
    const { setOnline } = await openReview();
    await setOnline(false);

    await pressButton('Apply');

    expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
  });

  it('stops when scans arrived that the screen had not shown', async () => {
    const { server, countId, emma } = await openReview();
    await pressButton('Apply');
    await server.store.applyMutations([buildCountScan(countId, emma.id)]);

    await pressButton('Apply to stock');

    expect(screen.getByText(/^More scans have arrived/)).toBeOnTheScreen();
  });

  it('requires a choice when stock moved before its scan', async () => {
    await openReviewWithEarlySale();

    await confirmApply();

    expect(screen.getByText(/^Choose how to treat/)).toBeOnTheScreen();
  });

  it('sends the chosen baseline', async () => {
    const { emma, getServerProduct } = await openReviewWithEarlySale();

    await pressButton('Apply');
    await pressControl('radio', /^Measure from the start/);
    await pressButton('Apply to stock');

    expect(getServerProduct(emma).onHand).toBe(8);
  });
});
