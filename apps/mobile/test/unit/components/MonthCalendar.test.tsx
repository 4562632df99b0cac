import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { MonthCalendar } from '@/components/form/MonthCalendar';
import { createI18n } from '@/i18n';

function renderCalendar(selectedDate, { languageTag = 'en-US', weekStartsOn = 0 } = {}) {
  const onSelect = jest.fn();
  render(
    <I18nextProvider i18n={createI18n(languageTag)}>
      <MonthCalendar selectedDate={selectedDate} weekStartsOn={weekStartsOn} onSelect={onSelect} />
    </I18nextProvider>,
  );
  return { onSelect };
}

it.each([
  ['en-US', 'January 2027'],
  ['ja-JP', '2027年1月'],
])('names the month in %s as %s', (languageTag, expectedTitle) => {
  renderCalendar(new Date(2027, 0, 9), { languageTag });

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

it.each([
  [0, 'Sun'],
  [1, 'Mon'],
])('starts with weekday %i, %s, if it is weekStartsOn', (weekStartsOn, expectedName) => {
  renderCalendar(null, { weekStartsOn });

  const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent(expectedName);
});

it('opens at the current month without selectedDate', () => {
  renderCalendar(null);

  expect(screen.getByRole('heading')).toHaveTextContent('January 2030');
});

it('checks selectedDate', () => {
  renderCalendar(new Date(2027, 0, 9));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Saturday, January 9');
});

it('lists 29 days in February of a leap year', () => {
  renderCalendar(new Date(2028, 1, 1));

  expect(screen.getAllByRole('radio')).toHaveLength(29);
});

it.each([
  ['Previous month', new Date(2026, 11, 15)],
  ['Next month', new Date(2027, 1, 15)],
])('selects a day after %s', (buttonName, expectedDate) => {
  const { onSelect } = renderCalendar(new Date(2027, 0, 31));

  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.press(screen.getByRole('radio', { name: / 15$/ }));

  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});
