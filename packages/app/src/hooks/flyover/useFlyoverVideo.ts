import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { buildDatedFileName } from "@toposcope/shared/gpx";

import { assertVideoAvailable } from "../../flyover/downloadFailure";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { EXPORTS_QUERY_KEY } from "./useExportSync";

/** `data` is the URI of a local copy, which serves both the player and the share sheet. */
export function useVideoFile(exportId: string) {
  const { downloads } = useServices();
  const { api, apiUrl, session, userDatabase } = useAppData();
  const queryClient = useQueryClient();
  // A link can supply any ID.
  const safeId = encodeURIComponent(exportId);

  return useQuery({
    queryKey: ["flyoverVideo", safeId],
    async queryFn() {
      try {
        return await downloads.downloadToCache({
          url: `${apiUrl}/flyover/${safeId}/video`,
          fileName: `flyover-${safeId}.mp4`,
          getHeaders: async () => ({ Authorization: `Bearer ${await session.getAccessToken()}` }),
        });
      } catch (error) {
        await assertVideoAvailable({ api, userDatabase }, exportId).finally(() =>
          queryClient.invalidateQueries({ queryKey: EXPORTS_QUERY_KEY }),
        );
        throw error;
      }
    },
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
