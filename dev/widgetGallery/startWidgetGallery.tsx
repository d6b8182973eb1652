import type { Services } from '@mistleaf/mobile/src/services/services';

export function startWidgetGallery(_services: Services): void {}
