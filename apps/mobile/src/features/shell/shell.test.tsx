import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { screen } from '@testing-library/react-native';

test('an unknown link offers a way back', async () => {
  renderApp('/unknown', await createTestServices());

  expect(await screen.findByRole('button', { name: /Radar/ })).toBeOnTheScreen();
});
