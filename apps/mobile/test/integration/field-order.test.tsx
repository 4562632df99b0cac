import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { openSettings, pressButtons } from '../support/account-actions';
import { advanceTime, buildStockedProduct, renderApp } from '../support/render-app';

const PRODUCT_LABELS = [
  'Code',
  'Title',
  'Author',
  'Publisher',
  'Category',
  'Retail price',
  'Cost price',
  'Tax rate',
  'Location',
];

/** Presses the keyboard's Next key until a field has none, and returns the visited labels. */
async function traverseFields(firstLabel) {
  const input = screen.getByLabelText(firstLabel);
  if (input.props.enterKeyHint !== 'next') return [firstLabel];
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  fireEvent(input, 'submitEditing');
  await advanceTime();
  return [firstLabel, ...(await traverseFields(focus.mock.contexts[0].props['aria-label']))];
}

it.each([
  ['Sign in', null, [], ['E-mail', 'Password']],
  [
    'Create a store',
    null,
    ['Create a store'],
    ['Store name', 'Default tax rate', 'Your name', 'E-mail', 'Password'],
  ],
  ['Join a store', null, ['I have a code'], ['Invite code', 'Your name', 'E-mail', 'Password']],
  ['Reset password', null, ['Forgot password?'], ['Sign-in code', 'New password']],
  [
    "an administrator's New product",
    'admin',
    ['Add product'],
    [...PRODUCT_LABELS, 'On hand', 'Reorder level', 'Notes'],
  ],
  [
    "a staff member's New product",
    'staff',
    ['Add product'],
    [...PRODUCT_LABELS, 'Reorder level', 'Notes'],
  ],
  ["a staff member's Edit product", 'staff', [/^Emma/, 'Edit product'], ['Location', 'Notes']],
])('visits the fields of %s in order', async (_screenName, role, buttonNames, expectedLabels) => {
  await renderApp({ role, mutations: buildStockedProduct({ title: 'Emma' }).mutations });
  await pressButtons(...buttonNames);

  expect(await traverseFields(expectedLabels[0])).toEqual(expectedLabels);
});

it.each([
  [/^Name/, ['Store name', 'Default tax rate']],
  ['Change password', ['Current password', 'New password']],
])('visits the fields of the setting %s in order', async (buttonName, expectedLabels) => {
  await renderApp();
  await openSettings(buttonName);

  expect(await traverseFields(expectedLabels[0])).toEqual(expectedLabels);
});
