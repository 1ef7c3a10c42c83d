import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebPage } from './WebPage.js';

function renderWebView(onError) {
  render(<WebPage url="https://example.invalid/" title="Page" onError={onError} />);
  return screen.getByLabelText('Page');
}

test.each([
  ['https://example.invalid/a', true],
  ['http://example.invalid/', false],
  ['file:///data', false],
  ['intent://scan', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each([
  [404, 1],
  [403, 0],
])('HTTP status %d reports %d error', (statusCode, expectedCount) => {
  const onError = jest.fn();
  fireEvent(renderWebView(onError), 'httpError', { nativeEvent: { statusCode } });
  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
