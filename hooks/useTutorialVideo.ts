import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteReplacedVideos,
  downloadVideo,
  getVideoPath,
} from '@/lib/learn/videoFiles';

import { useServices } from './useAppContext';
import { useCatalog } from './useCatalog';
import { useIsOnline } from './useConnection';

type VideoDownload =
  | { status: 'ready'; uri: string }
  | {
      status: 'loading' | 'offline' | 'downloadFailed';
      retryDownload: () => void;
    };

/** The data is the URI of the downloaded video, or null before its download. */
export function useStoredVideo(sha256: string): UseQueryResult<string | null> {
  const { files } = useServices();
  return useQuery({
    queryKey: ['storedVideo', sha256],
    queryFn: () => files.getFileUri(getVideoPath(sha256)),
    staleTime: Infinity,
  });
}

/** Downloads a published video once, and keeps it for offline use. */
export function useVideoDownload(sha256: string): VideoDownload {
  const services = useServices();
  const { tutorials } = useCatalog();
  const isOnline = useIsOnline();
  const storedVideo = useStoredVideo(sha256);
  const isMissing = !storedVideo.isPending && !storedVideo.data;
  const download = useQuery({
    queryKey: ['videoDownload', sha256],
    queryFn: async () => {
      await deleteReplacedVideos(services.files, tutorials);
      await downloadVideo(services, sha256);
      return (await storedVideo.refetch({ throwOnError: true })).data;
    },
    enabled: isOnline && isMissing,
  });

  if (storedVideo.data) return { status: 'ready', uri: storedVideo.data };

  const retryDownload = (): void => void download.refetch();
  if (isMissing && !isOnline) return { status: 'offline', retryDownload };
  return {
    status: download.isError ? 'downloadFailed' : 'loading',
    retryDownload,
  };
}
