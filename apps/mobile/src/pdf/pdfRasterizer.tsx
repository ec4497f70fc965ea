import type { PdfRasterizer } from '@wildland/app/src/services/PdfRasterizer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import PdfWebView from './PdfWebView';
import { WebViewSession, type WebViewActions } from './WebViewSession';

const openViews = createStore<{ key: number; actions: WebViewActions }[]>(() => []);
let sessionCount = 0;

function WebViewHost(): ReactNode {
  return useStore(openViews).map(({ key, actions }) => {
    // By default the WebView reloads, and would run out of memory again without end.
    const reportCrash = (): void => actions.failSession('the WebView process ended');
    return (
      <View key={key} aria-hidden style={styles.host}>
        <PdfWebView
          {...actions}
          dom={{ onContentProcessDidTerminate: reportCrash, onRenderProcessGone: reportCrash }}
        />
      </View>
    );
  });
}

export const pdfRasterizer: Required<PdfRasterizer> = {
  Host: WebViewHost,

  openPdf(path) {
    const { actions, renderImages, cancelLoadTimeout } = new WebViewSession(path);
    const key = sessionCount++;
    openViews.setState((views) => [...views, { key, actions }], true);
    return {
      renderImages,
      closePdf() {
        cancelLoadTimeout();
        openViews.setState((views) => views.filter((view) => view.key !== key), true);
      },
    };
  },
};

const styles = StyleSheet.create({
  // The system suspends a WebView that is hidden or has no size.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
