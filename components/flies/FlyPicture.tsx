import type { ReactElement } from 'react';

import {
  FLY_ILLUSTRATIONS,
  FLY_THUMBNAILS,
} from '@/assets/illustrations/flies';
import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { Illustration } from '@/components/ui/Illustration';
import type { FlyType } from '@/lib/domain/angling';
import type { Fly } from '@/lib/domain/records/flyBox';

/** For a custom fly with no picture, and for a pattern that is newer than the installed app. */
const ILLUSTRATION_IDS_BY_TYPE: Record<FlyType, string> = {
  nymph: 'pheasant-tail-brown',
  dry: 'parachute-adams-gray',
  emerger: 'rs2-gray',
  streamer: 'woolly-bugger-olive',
  other: 'san-juan-worm-red',
};

interface Props {
  fly: Fly;
  /** Sets the size, such as `h-16 w-20`. */
  className: string;
  /** Use it above 80 points wide, where the thumbnail would blur. */
  isFullSize?: boolean;
}

export function FlyPicture({
  fly,
  className,
  isFullSize = false,
}: Props): ReactElement {
  const pictures = isFullSize ? FLY_ILLUSTRATIONS : FLY_THUMBNAILS;
  const illustration =
    pictures[fly.illustrationId ?? ''] ??
    pictures[ILLUSTRATION_IDS_BY_TYPE[fly.type]];

  return fly.owner === 'user' && fly.photoRemoteKey !== null ? (
    <RecordPhoto
      photoRemoteKey={fly.photoRemoteKey}
      placeholder={illustration}
      className={className}
    />
  ) : (
    <Illustration source={illustration} className={className} />
  );
}
