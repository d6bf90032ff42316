import {
  queryOptions,
  skipToken,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requestSecondOpinion } from '@/lib/api/model';
import type { Classification } from '@/lib/classifier/candidates';
import type { Classifier } from '@/lib/classifier/classifier';
import { loadClassifier } from '@/lib/models/loadClassifier';
import { encodePhoto } from '@/lib/photos/encodePhoto';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

import { useServices } from './useAppContext';

export const classifierKeys = {
  model: ['classifier', 'model'] as const,
  crop: (image: ImageFile) => ['classifier', 'crop', image.uri] as const,
  result: (image: ImageFile, crop: CropRect | undefined) =>
    ['classifier', 'result', image.uri, crop] as const,
};

/** Starts loading the model, once per launch, and returns a function that waits for it. */
export function useClassifierLoader(): () => Promise<Classifier> {
  const services = useServices();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: classifierKeys.model,
    queryFn: () => loadClassifier(services),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  usePrefetchQuery(options);
  return () => queryClient.fetchQuery(options);
}

export function useProposedCrop(image: ImageFile): UseQueryResult<CropRect> {
  const getClassifier = useClassifierLoader();
  return useQuery({
    queryKey: classifierKeys.crop(image),
    queryFn: async () => (await getClassifier()).proposeCrop(image),
    staleTime: Infinity,
  });
}

/** Classifies `image` as soon as `crop` is defined. Results are cached by image and crop. */
export function useClassification(
  image: ImageFile,
  crop: CropRect | undefined
): UseQueryResult<Classification> {
  const getClassifier = useClassifierLoader();
  return useQuery({
    queryKey: classifierKeys.result(image, crop),
    queryFn: crop
      ? async () => (await getClassifier()).classifyImage(image, crop)
      : skipToken,
    staleTime: Infinity,
  });
}

/** Sends `chosenCrop` of `image`. Without one, the server finds the insect in the whole photo. */
export function useSecondOpinion(
  image: ImageFile,
  chosenCrop: CropRect | null
): UseMutationResult<Classification, Error, void> {
  const { firebase, imageEditor } = useServices();
  return useMutation({
    mutationFn: async () =>
      requestSecondOpinion(
        firebase.functions,
        await encodePhoto(imageEditor, image, chosenCrop ?? undefined)
      ),
  });
}
