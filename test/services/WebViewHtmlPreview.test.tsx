import { render, screen } from '@testing-library/react-native';

import { WebViewHtmlPreview } from '@/services/cv/WebViewHtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPreview({ isZoomed = false } = {}) {
  render(
    <WebViewHtmlPreview
      html="<p>CV</p>"
      pageWidthPx={794}
      isZoomed={isZoomed}
      accessibilityLabel="Your CV"
    />,
  );
  return screen.getByLabelText('Your CV').props;
}

it('leaves drags to the parent scroll view while it is zoomed', () => {
  expect(renderPreview({ isZoomed: true }).nestedScrollEnabled).toBe(false);
});

it('follows no link in the CV', () => {
  const { onShouldStartLoadWithRequest } = renderPreview();

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});
