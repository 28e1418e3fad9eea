import { Asset } from "expo-asset";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

import type { PageHostProps } from "../pageHost";

export function WebViewPageHost(props: PageHostProps) {
  const { asset, instanceId, ref, onMessage, onTerminate, style } = props;
  const webViewRef = useRef<WebView>(null);
  const [fileUri, setFileUri] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => webViewRef.current?.postMessage(text),
  }));

  useEffect(() => {
    Asset.fromModule(asset)
      .downloadAsync()
      .then(({ localUri }) => setFileUri(localUri), onTerminate);
  }, [asset, instanceId, onTerminate]);

  return (
    <View style={style}>
      {fileUri && (
        <WebView
          key={instanceId}
          ref={webViewRef}
          source={{ uri: fileUri }}
          originWhitelist={["file://*"]}
          allowFileAccess
          allowingReadAccessToURL={fileUri}
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onError={onTerminate}
          onContentProcessDidTerminate={onTerminate}
          onRenderProcessGone={onTerminate}
          scrollEnabled={false}
          nestedScrollEnabled
          overScrollMode="never"
          automaticallyAdjustContentInsets={false}
          setBuiltInZoomControls={false}
          // Android would scale text that the page has already measured.
          textZoom={100}
          style={styles.webView}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
