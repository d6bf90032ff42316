import { appStoreMock } from './appStore';
import { feedsMock } from './feeds';
import { googlePlayMock } from './googlePlay';
import { kitCodesMock } from './kitCodes';
import { liteRtFiles } from './liteRt';
import { mediaMock } from './media';
import type { MockService } from './mockService';
import { signInMock } from './signIn';
import { storePurchasesMock } from './storePurchases';
import { usersMock } from './users';

export const MOCK_SERVICES: MockService[] = [
  liteRtFiles,
  mediaMock,
  signInMock,
  feedsMock,
  appStoreMock,
  googlePlayMock,
  storePurchasesMock,
  kitCodesMock,
  usersMock,
];
