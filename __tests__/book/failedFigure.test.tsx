import { render, screen } from '@testing-library/react-native';
import { FigureView } from '@/components/learn/page/FigureView';
import '@/i18n';

const figure = { id: 'hinge', height: 200, caption: 'The caption.', description: 'A hinge.' };

test.each([
  ['cannot be parsed', '<svg><g></svg>'],
  ['throws as it renders', '<svg><polygon points="5"/></svg>'],
])('a figure that %s shows its text alternative', (_, markup) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<FigureView figure={{ ...figure, markup }} />);
  expect(screen.getByText('A hinge.', { hidden: true })).toBeTruthy();
  expect(screen.getByText('The caption.')).toBeTruthy();

  const sound = { ...figure, description: 'A door.', markup: '<svg><g/></svg>' };
  screen.rerender(<FigureView figure={sound} />);
  expect(screen.queryByTestId('figure-alternative', { hidden: true })).toBeNull();
});
