import { render, screen } from '@testing-library/react-native';
import App from '../App';

test('the app opens on Home', async () => {
  render(<App />);
  expect(await screen.findByTestId('home-learn')).toBeTruthy();
});
