import type { Files } from '@mistleaf/mobile/src/services/files';

export function fakeFiles(): Files {
  return {};
}
