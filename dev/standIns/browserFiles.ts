import type { Files } from '@mistleaf/mobile/src/services/files';

export function browserFiles(): Files {
  return {};
}
