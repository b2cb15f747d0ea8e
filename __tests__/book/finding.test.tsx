import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { keepBookmark, leftOffIn, useReading } from '@/store/reading';
import { openAt } from '../support/bookScreens';

const press = (element) => act(async () => fireEvent.press(element, { preventDefault() {} }));

beforeEach(() => useReading.setState(useReading.getInitialState()));

test('a result opens with its words marked, and no route or store holds the query', async () => {
  const navigation = openAt({ name: 'Shelves' });
  fireEvent.changeText(screen.getByTestId('book-search'), 'Oxford commas');
  await press((await screen.findAllByTestId('book-result', {}, { timeout: 40_000 }))[0]);
  const marks = within(screen.getByTestId('chapter-body')).getAllByTestId('search-mark');
  expect(marks.map(({ props }) => props.children)).toContain('serial');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).toContain('proofreading');
  expect(JSON.stringify([stored, navigation.getRootState()])).not.toMatch(/oxford/i);
});

test('a term opens its meaning, at the reader’s text size', async () => {
  openAt({ name: 'Chapter', params: { chapterId: 'conclusions' } });
  for (const control of ['text-size', 'text-smaller', 'sheet-close'])
    await press(screen.getByTestId(control));
  await press(screen.getByRole('link', { name: 'thesis statement' }));
  expect(await screen.findByText('Taught in chapter 14, The Thesis')).toHaveStyle({
    fontSize: 13 * 0.9,
  });
});

test('a place outlasts a glance at other chapters, though no chapter had one of its own', () => {
  const bookmark = { place: 'passage-9', scrollOffset: 0.5 };
  useReading.setState({ chapterId: 'compare-contrast', ...bookmark });
  keepBookmark('cause-effect');
  keepBookmark('definition');
  expect(leftOffIn('compare-contrast').bookmark).toEqual(bookmark);
  expect(leftOffIn('cause-effect').bookmark).toBeUndefined();
});
