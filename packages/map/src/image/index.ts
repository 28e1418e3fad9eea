export * from "./canvasCodec";
