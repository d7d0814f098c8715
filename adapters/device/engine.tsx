import { createRef, useSyncExternalStore, type ComponentType, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { callPage, type PageEvents } from '../engine/bridge';
import { enginePorts, type EnginePorts } from '../engine/ports';
import { installEngine, readableFolder } from './engine-files';

interface Session extends PageEvents {
  id: number;
  uri: string;
  webView: RefObject<WebView | null>;
}

function EnginePage({ uri, webView, onMessage, onGone }: Session) {
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webView}
        source={{ uri }}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={readableFolder()}
        // An address outside this list would be opened in the system's browser instead of being refused.
        originWhitelist={['*']}
        // iOS may name the same file with or without /private.
        onShouldStartLoadWithRequest={({ url }) => url.replace('/private/', '/') === uri.replace('/private/', '/')}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onGone}
        onRenderProcessGone={onGone}
        onContentProcessDidTerminate={onGone}
      />
    </View>
  );
}

/** Hermes has neither WebAssembly nor workers, so the engine runs in a WebView, which `Host` mounts. */
export function createDeviceEngine(): EnginePorts & { Host: ComponentType } {
  const listeners = new Set<() => void>();
  let shown: Session | null = null;
  let latestId = 0;

  function show(session: Session | null): void {
    shown = session;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const call = callPage((events) => {
    const id = ++latestId;
    const webView = createRef<WebView>();
    installEngine().then((uri) => {
      if (id === latestId) show({ ...events, id, uri, webView });
    }, events.onGone);
    return {
      runScript: (script) => webView.current?.injectJavaScript(script),
      close() {
        latestId++;
        show(null);
      },
    };
  });

  function Host() {
    const session = useSyncExternalStore(subscribe, () => shown);
    // A WebView whose process has died cannot be used again.
    return session && <EnginePage key={session.id} {...session} />;
  }

  return { ...enginePorts(call), Host };
}

// The system suspends a WebView that has no size or is not on screen.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', left: 0, bottom: 0, width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
