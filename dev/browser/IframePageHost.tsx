import type { PageHostProps } from "@toposcope/app/src/services/pageHost";
import { Asset } from "expo-asset";
import { useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

/** Stands in for the WebView. */
export function IframePageHost({ asset, instanceId, ref, onMessage, style }: PageHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frameRef.current?.contentWindow?.postMessage(text),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>) {
      if (source === frameRef.current?.contentWindow && typeof data === "string") onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe
        key={instanceId}
        ref={frameRef}
        src={Asset.fromModule(asset).uri}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const FRAME_STYLE = { position: "absolute", width: "100%", height: "100%", border: 0 } as const;
