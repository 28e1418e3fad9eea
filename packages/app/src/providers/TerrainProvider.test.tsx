import { act } from "@testing-library/react-native";
import { createEndpoint } from "@toposcope/map/bridge";
import { useImperativeHandle } from "react";

import { renderHookWithServices } from "../../testing/renderWithServices";
import type { PageHostProps } from "../services/pageHost";
import { useTerrainService } from "./TerrainProvider";

const SAMPLES = [{ elevationM: 2717, slopeDeg: 31, aspectDeg: 90 }];
const respondWithSamples = () => SAMPLES;
const withholdResponse = () => new Promise(() => undefined);

/** Renders the provider on a page that the test starts and terminates. */
async function renderProvider() {
  let hostProps: PageHostProps;
  let receiveMessage: (text: string) => void;
  function PageHost(props: PageHostProps) {
    hostProps = props;
    useImperativeHandle(props.ref, () => ({ postMessage: (text) => receiveMessage(text) }));
    return null;
  }
  const runAndFlush = (action: () => void) =>
    act(async () => {
      action();
      await jest.advanceTimersByTimeAsync(0);
    });

  const service = await renderHookWithServices(useTerrainService, { PageHost });
  const onSettled = jest.fn();
  return {
    onSettled,
    sampleTerrain: () =>
      runAndFlush(() => void service.current.sampleTerrain([]).then(onSettled, onSettled)),
    terminatePage: () => runAndFlush(() => hostProps.onTerminate()),
    startPage: (sampleTerrain: () => unknown) =>
      runAndFlush(() => {
        const page = createEndpoint({
          methods: { sampleTerrain },
          postMessage: hostProps.onMessage,
        });
        receiveMessage = page.receiveMessage;
        page.reportReady();
      }),
  };
}

it("answers a call that was made before the page was ready", async () => {
  const provider = await renderProvider();

  await provider.sampleTerrain();
  await provider.startPage(respondWithSamples);

  expect(provider.onSettled).toHaveBeenCalledWith(SAMPLES);
});

it("repeats a call that was in flight when the page terminated", async () => {
  const provider = await renderProvider();
  await provider.startPage(withholdResponse);
  await provider.sampleTerrain();

  await provider.terminatePage();
  await provider.startPage(respondWithSamples);

  expect(provider.onSettled).toHaveBeenCalledWith(SAMPLES);
});

it("rejects with the error that the page's method threw", async () => {
  const provider = await renderProvider();
  await provider.startPage(() => Promise.reject(new Error("Network Error")));

  await provider.sampleTerrain();

  expect(provider.onSettled).toHaveBeenCalledWith(new Error("Network Error"));
});

it("rejects a waiting call when the page terminates twice in a row", async () => {
  const provider = await renderProvider();
  await provider.sampleTerrain();

  await provider.terminatePage();
  await provider.terminatePage();

  expect(provider.onSettled).toHaveBeenCalledWith(
    new Error('The page terminated repeatedly before responding to method "sampleTerrain".'),
  );
});

it("restarts a failed page for the next call", async () => {
  const provider = await renderProvider();
  await provider.terminatePage();
  await provider.terminatePage();

  await provider.sampleTerrain();
  await provider.startPage(respondWithSamples);

  expect(provider.onSettled).toHaveBeenCalledWith(SAMPLES);
});
