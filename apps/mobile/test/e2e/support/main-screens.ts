import { openTab, pressButton } from './actions';
import { DEMO_ADMIN } from './demo-store';

// Pressing `buttons` in `tab` opens the screen, which has loaded when `text` is visible.
export const MAIN_SCREENS = [
  { name: 'Stock', tab: 'Stock', buttons: [], text: /^978\d{10}$/ },
  { name: 'Sort sheet', tab: 'Stock', buttons: ['Sort by'], text: 'Recently added' },
  { name: 'Scanner', tab: 'Stock', buttons: ['Scan'], text: 'Scan a barcode' },
  {
    name: 'Sell',
    tab: 'Stock',
    buttons: ['Scan', 'Sell or refund', 'Search', /^1984/],
    text: 'Total with tax',
  },
  { name: 'Product detail', tab: 'Stock', buttons: [/^Anna Karenina/], text: 'See all' },
  { name: 'Product form', tab: 'Stock', buttons: ['Add product', 'Save product'], text: 'Fill in' },
  { name: 'Sync', tab: 'Stock', buttons: [/^Sync:/], text: 'Up to date' },
  { name: 'Reports', tab: 'Stock', buttons: ['Reports'], text: /titles unsold/ },
  { name: 'Stock value', tab: 'Stock', buttons: ['Reports', /^Stock value/], text: /copies/ },
  { name: 'Orders', tab: 'Orders', buttons: [], text: 'Needs approval' },
  { name: 'Purchase order', tab: 'Orders', buttons: [/^Small Press/], text: 'Subtotal' },
  { name: 'Receiving', tab: 'Orders', buttons: [/^Northline/, 'Receive'], text: 'All arrived' },
  { name: 'Reorder', tab: 'Orders', buttons: [/to reorder/], text: /^Sold \d/ },
  {
    name: 'Customer order',
    tab: 'Orders',
    segment: /^Customer orders/,
    buttons: [/^Tuesday/],
    text: 'Everything is here.',
  },
  {
    name: 'Calendar',
    tab: 'Orders',
    buttons: ['New order or delivery', 'New customer order', /Due date/],
    text: /^15$/,
  },
  { name: 'Counts', tab: 'Counts', buttons: [], text: 'Classics recount' },
  { name: 'Count session', tab: 'Counts', buttons: [/^Classics recount/], text: /^Not counted/ },
  { name: 'Count review', tab: 'Counts', buttons: [/^Front of shop/], text: /synced$/ },
  { name: 'Settings', tab: 'Settings', buttons: [], text: 'Default tax rate' },
  { name: 'Staff', tab: 'Settings', buttons: ['Staff'], text: 'Invite someone' },
];

export async function openScreen({ page, signIn }, { tab, segment, buttons, text }) {
  await signIn(DEMO_ADMIN);
  await openTab(page, tab);
  if (segment) await openTab(page, segment);
  for (const button of buttons) await pressButton(page, button);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
