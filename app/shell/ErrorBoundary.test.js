import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { ServicesContext } from '../../context/ServicesContext.js';
import { textSize } from '../../device/textSize.js';
import { createI18n } from '../../i18n/index.js';
import { ErrorBoundary } from './ErrorBoundary.js';

test('a render error shows the failure screen, whose retry resets and renders again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Test failure');
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <ServicesContext value={{ textSize }}>
      <I18nextProvider i18n={createI18n('en')}>
        <ErrorBoundary onReset={() => getText.mockReturnValue('Recovered')}>
          <Child />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
  expect(await screen.findByText('This screen could not be displayed')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
