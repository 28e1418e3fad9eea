import { runProgram } from "../../support/runProgram";
import { expect, test } from "../fixtures";
import { buildShortGpx, openFlyover, stubExportState } from "../helpers/flyover";

const TITLE = "a'; $(x) %{n} <b>";
const RENDER_TIMEOUT_MS = 240_000;

test.beforeEach(async ({ api, page, phone }) => {
  await phone.launchApp({ path: "/activities", plan: "yearly", signedInAs: "Anna" });
  await openFlyover(page, await buildShortGpx(api, TITLE));
});

test("an export requested offline survives a restart and becomes an MP4", async ({
  page,
  phone,
}) => {
  await phone.updateState({ isOnline: false });
  await page.getByTestId("flyover-export").click();
  await expect(page.getByText("Waiting for signal")).toBeVisible();
  await phone.restartApp();
  await expect(page.getByText("Waiting for signal")).toBeVisible();
  await expect(page.getByTestId("flyover-title")).toHaveText(TITLE);

  await phone.updateState({ isOnline: true });
  await page.getByTestId("flyover-watch").click({ timeout: RENDER_TIMEOUT_MS });
  await expect(page.locator("video")).toHaveJSProperty("videoHeight", 1280);
  const download = page.waitForEvent("download");
  await page.getByTestId("flyover-share").click();

  const report = await runProgram("ffprobe", [
    "-show_streams",
    "-of",
    "json",
    await (await download).path(),
  ]);
  expect(JSON.parse(report)).toMatchObject({
    streams: [
      {
        codec_name: "h264",
        pix_fmt: "yuv420p",
        width: 720,
        height: 1280,
        avg_frame_rate: "30/1",
        duration: "15.000000",
      },
    ],
  });
});

test("a failed export names its cause and is retried", async ({ page }) => {
  await stubExportState(page, {
    status: "failed",
    failure: { code: "ffmpeg_missing", message: "" },
  });
  await page.getByTestId("flyover-export").click();
  await expect(page.getByTestId("flyover-failed")).toContainText("ffmpeg");

  await stubExportState(page, { status: "rendering", progress: 0.42 });
  await page.getByTestId("flyover-retry").click();

  await expect(page.getByTestId("flyover-percentage")).toHaveText("42%");
});

test("a video that finishes on another screen opens from its notice", async ({ page }) => {
  await stubExportState(page, { status: "queued" });
  await page.getByTestId("flyover-export").click();
  await page.getByTestId("flyover-queued").waitFor();
  await page.getByTestId("flyover-back").click();

  await stubExportState(page, { status: "ready" });
  await page.getByRole("button", { name: "Watch", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Your video" })).toBeVisible();
});
