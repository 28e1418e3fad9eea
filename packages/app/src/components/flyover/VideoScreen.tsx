import { useEvent } from "expo";
import { router } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { isExpiredVideoError } from "../../flyover/downloadFailure";
import { useShareVideo, useVideoFile } from "../../hooks/flyover/useFlyoverVideo";
import { useErrorText } from "../../hooks/useErrorText";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { createStyles, radii, spacing } from "../../theme";
import { Button, Chip, EmptyState, ErrorBanner, Screen } from "../ui";

const ASPECT_RATIO = 9 / 16;

export function VideoScreen({ exportId, title }: { exportId: string; title: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const { data: uri, error, refetch } = useVideoFile(exportId);
  const sharing = useShareVideo(title);
  const header = { title: t("flyover.video.title"), onBack: router.back };

  if (isExpiredVideoError(error)) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="film-outline"
          title={t("flyover.video.expired.title")}
          message={t("flyover.video.expired.message")}
          action={{ label: t("flyover.video.expired.action"), onPress: router.back }}
          testID="flyover-video-expired"
        />
      </Screen>
    );
  }
  if (error) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
          title={t("flyover.video.downloadFailed")}
          message={getErrorText(error).message}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
          testID="flyover-download-failed"
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {sharing.error && <ErrorBanner error={sharing.error} />}
      <Button
        icon="share-outline"
        label={t("flyover.video.share")}
        disabled={!uri}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(uri!)}
        testID="flyover-share"
      />
    </>
  );
  return (
    <Screen {...header} isScrollable={false} footer={footer}>
      <VideoFrame uri={uri} />
    </Screen>
  );
}

/** The largest area of the video's shape that fits. */
function VideoFrame({ uri }: { uri: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const width = Math.min(size.width, size.height * ASPECT_RATIO);

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.frame, { width, height: width / ASPECT_RATIO }]}>
        {uri ? (
          <LoopingVideo uri={uri} />
        ) : (
          <Chip
            isLoading
            tone="floating"
            label={t("flyover.video.downloading")}
            style={styles.status}
            testID="flyover-downloading"
          />
        )}
      </View>
    </View>
  );
}

function LoopingVideo({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    // The video is silent, so it must not interrupt the user's music.
    newPlayer.audioMixingMode = "mixWithOthers";
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => {
    if (!isMotionReduced) player.play();
  }, [isMotionReduced, player]);

  if (status === "error")
    return <Chip tone="floating" label={t("flyover.video.unplayable")} style={styles.status} />;
  // Android clips only a texture view to the rounded corners.
  return (
    <VideoView
      accessibilityLabel={t("flyover.video.title")}
      player={player}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
  },
  frame: {
    position: "absolute",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  status: { alignSelf: "center" },
  video: { width: "100%", height: "100%" },
}));
