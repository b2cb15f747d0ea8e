import { dropOpeningAhead } from '@/store/opening';

/** For a screen rendered alone. It stays in front, and no editor takes what it opens. */
export const navigation = {
  navigate: jest.fn(dropOpeningAhead),
  popTo: jest.fn(),
  goBack: jest.fn(),
  isFocused: () => true,
  addListener: () => () => {},
};
