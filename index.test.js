import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import './index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'de' }] }));

test('the production entry point goes through first launch, a search and a favourite, in French', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  fireEvent.press(await screen.findByText('J’ai compris', {}, { timeout: 30_000 }));
  expect(screen.queryByText('Avant de commencer')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Rechercher un tableau'), '71-43-2');
  expect(await screen.findByTestId('result-RG-4')).toHaveTextContent(/CAS 71-43-2 → benzène/);
  await waitFor(
    () =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        '6 tableaux',
        { queue: true },
      ),
    { timeout: 10_000 },
  );

  const star = screen.getByRole('checkbox', { name: 'Favori, tableau RG 4' });
  fireEvent.press(star);
  expect(star).toBeChecked();
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByLabelText('Favoris'));
  const card = await screen.findByRole('button', { name: /Ajouté le/ });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  expect(await screen.findByText('Aucun favori')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Veille'));
  expect(
    await screen.findByText(/ne sont pas configurées/, {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('the connectivity check contacts no third party', () => {
  const [[{ reachabilityShouldRun }]] = configureNetInfo.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});
