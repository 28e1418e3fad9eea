import { useMutation, useQuery } from "@tanstack/react-query";
import { buildDatedFileName } from "@toposcope/shared/gpx";

import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";

/** `data` is the URI of a local copy, which serves both the player and the share sheet. */
export function useVideoFile(exportId: string) {
  const { downloads } = useServices();
  const { apiUrl, session } = useAppData();
  // A link can supply any ID.
  const safeId = encodeURIComponent(exportId);

  return useQuery({
    queryKey: ["flyoverVideo", safeId],
    queryFn: () =>
      downloads.downloadToCache({
        url: `${apiUrl}/flyover/${safeId}/video`,
        fileName: `flyover-${safeId}.mp4`,
        getHeaders: async () => ({ Authorization: `Bearer ${await session.getAccessToken()}` }),
      }),
    staleTime: Infinity,
    // The system can evict the file once the screen has closed.
    gcTime: 0,
  });
}

export function useShareVideo(title: string) {
  const { clock, files } = useServices();

  return useMutation({
    mutationFn: (uri: string) =>
      files.shareFile({
        uri,
        mimeType: "video/mp4",
        fileName: buildDatedFileName(title, clock.now(), "mp4"),
      }),
  });
}
